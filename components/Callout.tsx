import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/announcement';
import { colors } from '@/lib/theme';

import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

const ICONS = {
  danger: 'alert-circle',
  warning: 'information-circle',
} as const;

interface Props {
  tone: keyof typeof ICONS;
  title?: string;
  text: string;
  action?: { label: string; onPress: () => void };
}

/** Something the customer should know, in its place on the screen. */
export function Callout({ tone, title, text, action }: Props): ReactElement {
  useAnnouncement(title ? `${title}. ${text}` : text);
  return (
    <Card role="alert" accent={colors[tone]} style={styles.callout}>
      <Icon name={ICONS[tone]} size={20} color={colors[tone]} />
      <View style={layout.fill}>
        {title ? (
          <Text variant="card" color={colors[tone]}>
            {title}
          </Text>
        ) : null}
        <Text>{text}</Text>
        {action && <Button kind="link" {...action} style={styles.action} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  callout: { flexDirection: 'row', paddingVertical: 12 },
  action: { alignSelf: 'flex-start', marginBottom: -10, marginTop: -4 },
});
