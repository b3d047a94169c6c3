import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';

import { colors } from '@/lib/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** An icon that mounts before the font has loaded renders twice, and retries a failed load. */
export function preloadIconFont(): void {
  Ionicons.loadFont().catch(() => undefined);
}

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
