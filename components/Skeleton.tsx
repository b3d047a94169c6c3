import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/lib/i18n';
import { colors, radii } from '@/lib/theme';

import { layout } from './layout';

const COUNTS = { covers: 2, tiles: 4, lines: 3 };

/** Cards with a picture on top, with a picture on the left, or of text alone. */
export type SkeletonShape = keyof typeof COUNTS;

export function Skeleton({ shape }: { shape: SkeletonShape }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={layout.stack}>
      {Array.from({ length: COUNTS[shape] }, (_, index) => (
        <View key={index} style={[layout.smoked, styles.card, shape === 'tiles' && layout.row]}>
          {shape !== 'lines' && <View style={[styles.bone, styles[shape]]} />}
          <View style={styles.text}>
            <View style={[styles.bone, styles.title]} />
            <View style={[styles.bone, styles.line]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12, gap: 12 },
  bone: { backgroundColor: colors.hairline, borderRadius: radii.picture },
  covers: { height: 124 },
  tiles: { width: 84, height: 84 },
  text: { flexGrow: 1, gap: 10, paddingVertical: 4 },
  title: { width: '55%', height: 16 },
  line: { width: '85%', height: 12 },
});
