import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';

/** A drawing with no ground of its own. It is decoration, so a screen reader passes over it. */
export const Cutout = memo(function Cutout({
  source,
  size,
}: {
  source: number;
  size: number;
}): ReactElement {
  return (
    <Image
      accessibilityLabel=""
      loading="eager"
      source={source}
      style={{ width: size, height: size }}
    />
  );
});
