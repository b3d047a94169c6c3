import { StyleSheet } from 'react-native';

import { colors, radii } from '@/lib/theme';

/** The few arrangements that nearly every view needs. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  stack: { gap: 12 },
  tightStack: { gap: 6 },
  centre: { alignItems: 'center', justifyContent: 'center' },
  smoked: {
    backgroundColor: colors.smoke,
    borderColor: colors.hairline,
    borderRadius: radii.card,
    borderWidth: 1,
  },
});
