import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { STATUS_ICONS } from '@/components/StatusDisc';
import { Caption, Text } from '@/components/Text';
import { formatTime } from '@/lib/format';
import { t } from '@/lib/i18n';
import { colors, statusColors, tint } from '@/lib/theme';
import type { Tracking } from '@domain/order';
import { type OrderStatus, STATUS_FLOW } from '@domain/status';

const DOT = 30;

export function Timeline({ history }: { history: Tracking['statusHistory'] }): ReactElement {
  const current = history.at(-1)?.status;
  const steps: readonly OrderStatus[] =
    current === 'cancelled' ? history.map(({ status }) => status) : STATUS_FLOW;

  return (
    <Card role="list" style={styles.timeline}>
      {steps.map((status, index) => {
        const at = history.find((step) => step.status === status)?.at;
        const isCurrent = status === current;
        const backgroundColor = at ? statusColors[status] : colors.track;
        return (
          <View
            key={status}
            accessible
            role="listitem"
            testID={isCurrent ? 'current-step' : undefined}
          >
            {index > 0 && <View style={[styles.thread, { backgroundColor }]} />}
            <View style={layout.row}>
              <View
                style={[
                  layout.centre,
                  styles.dot,
                  { backgroundColor },
                  isCurrent && styles.glowing,
                ]}
              >
                {at && (
                  <Icon
                    name={isCurrent ? STATUS_ICONS[status] : 'checkmark'}
                    size={16}
                    color={colors.ink}
                  />
                )}
              </View>
              <Text
                variant={isCurrent ? 'card' : 'body'}
                color={at ? colors.text : colors.muted}
                style={layout.fill}
              >
                {t(`orders.status.${status}`)}
              </Text>
              {at && <Caption>{formatTime(at)}</Caption>}
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: 0 },
  thread: { width: 2, height: 12, marginLeft: DOT / 2 - 1 },
  dot: { width: DOT, height: DOT, borderRadius: DOT / 2 },
  glowing: { boxShadow: `0 0 0 2px ${colors.gold}, 0 0 16px ${tint(colors.gold, 0.6)}` },
});
