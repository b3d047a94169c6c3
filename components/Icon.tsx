import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';

import { colors } from '@/lib/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration only: whatever holds an icon carries the label. */
export const Icon = memo(function Icon({
  name,
  size = 22,
  color = colors.text,
}: Props): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
});
