import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/lib/i18n';
import { colors } from '@/lib/theme';

import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

export function OfflineBanner(): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View role="alert" style={[layout.tightRow, styles.banner, { paddingTop: top + 7 }]}>
      <Icon name="cloud-offline-outline" size={16} color={colors.warning} />
      <Text variant="label" color={colors.warning}>
        {t('trouble.offline')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'center', paddingBottom: 7, backgroundColor: colors.charcoal },
});
