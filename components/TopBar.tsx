import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGutter } from '@/hooks/layout';
import { t } from '@/lib/i18n';
import { TOUCH_SIZE } from '@/lib/theme';

import { IconButton } from './IconButton';
import { layout } from './layout';
import { Heading } from './Text';

export function BackButton({ onPress }: { onPress?: () => void }): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton icon="arrow-back" label={t('common.back')} onPress={onPress ?? navigation.goBack} />
  );
}

interface Props {
  title?: string;
  action?: ReactNode;
  onBack?: () => void;
}

export function TopBar({ title, action, onBack }: Props): ReactElement {
  return (
    <View style={[layout.row, styles.bar, { paddingHorizontal: useGutter() }]}>
      <BackButton onPress={onBack} />
      {title ? (
        <Heading variant="title" centred numberOfLines={1} style={layout.fill}>
          {title}
        </Heading>
      ) : null}
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'space-between', paddingBottom: 10, pointerEvents: 'box-none' },
  action: { minWidth: TOUCH_SIZE },
});
