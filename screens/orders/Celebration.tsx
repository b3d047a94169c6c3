import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { cutouts } from '@/assets/pictures';
import { Cutout } from '@/components/Cutout';
import { layout } from '@/components/layout';
import { Screen } from '@/components/Screen';
import { Heading, Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/announcement';
import { useEntrance } from '@/hooks/motion';
import { tapSuccess } from '@/lib/haptics';
import { t } from '@/lib/i18n';
import { colors } from '@/lib/theme';
import { venueNameOf } from '@/lib/wording';
import type { Order } from '@domain/order';

const MOMENT_MS = 1700;
const PALETTE = [colors.gold, colors.sky, colors.coral, colors.success, colors.lilac];

const CONFETTI = Array.from({ length: 22 }, (_, index) => ({
  angle: `${(index * 360) / 22}deg`,
  reach: 104 + ((index * 29) % 44),
  backgroundColor: PALETTE[index % PALETTE.length],
}));

/** The moment between placing an order and tracking it. */
export function Celebration({ order, onDone }: { order: Order; onDone: () => void }): ReactElement {
  const burst = useEntrance(900);
  const between = (from: number, to: number): Animated.AnimatedInterpolation<number> =>
    burst.interpolate({ inputRange: [0, 1], outputRange: [from, to] });

  useAnnouncement(t('orders.thanks'));
  const finish = useEffectEvent(onDone);
  useEffect(() => {
    tapSuccess();
    const timer = setTimeout(finish, MOMENT_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Screen>
      <View role="alert" style={[layout.centre, styles.stage]}>
        <View style={[layout.centre, styles.burst]}>
          {CONFETTI.map(({ angle, reach, backgroundColor }) => (
            <Animated.View
              key={angle}
              style={[
                styles.confetto,
                {
                  backgroundColor,
                  transform: [{ rotate: angle }, { translateY: between(0, reach) }],
                },
              ]}
            />
          ))}
          <Animated.View style={{ transform: [{ scale: between(0.5, 1) }] }}>
            <Cutout source={cutouts.celebration} size={168} />
          </Animated.View>
        </View>
        <Heading variant="hero" centred>
          {t('orders.thanks')}
        </Heading>
        <Text color={colors.muted} centred>
          {t('orders.sentTo', { number: order.number, venue: venueNameOf(order) })}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, gap: 8, padding: 24, paddingBottom: 80 },
  burst: { height: 310 },
  confetto: { position: 'absolute', width: 7, height: 15, borderRadius: 4 },
});
