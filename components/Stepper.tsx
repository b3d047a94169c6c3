import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/lib/i18n';
import { colors, TOUCH_SIZE } from '@/lib/theme';

import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { Touch } from './Touch';

interface StepProps {
  icon: 'add' | 'remove';
  label: string;
  onPress: (() => void) | undefined;
}

function Step({ icon, label, onPress }: StepProps): ReactElement {
  return (
    <Touch label={label} onPress={onPress} disabled={!onPress} style={styles.target}>
      <View style={[layout.centre, styles.disc, !onPress && styles.spent]}>
        <Icon name={icon} color={onPress ? colors.ink : colors.muted} />
      </View>
    </Touch>
  );
}

interface Props {
  /** What is being counted. */
  name: string;
  count: number;
  /** A step that is left out is shown as spent. */
  onAdd?: () => void;
  onTake?: () => void;
}

/** A round plus, which grows a count and a minus once there is something to count. */
export function Stepper({ name, count, onAdd, onTake }: Props): ReactElement {
  return (
    <View style={styles.stepper}>
      {count > 0 && (
        <>
          <Step icon="remove" label={t('cart.takeOne', { name })} onPress={onTake} />
          <Text variant="card" centred style={styles.count}>
            {count}
          </Text>
        </>
      )}
      <Step icon="add" label={t('cart.addOne', { name })} onPress={onAdd} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  target: { width: TOUCH_SIZE, height: TOUCH_SIZE, padding: 5, borderRadius: TOUCH_SIZE / 2 },
  disc: { flex: 1, borderRadius: TOUCH_SIZE / 2, backgroundColor: colors.gold },
  spent: { backgroundColor: colors.track },
  count: { minWidth: 19 },
});
