import { Image, type ImageStyle } from 'expo-image';
import { memo, type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet } from 'react-native';

import { brandCovers, brandMarks, cuisineCovers, dishPictures } from '@/assets/pictures';
import { colors } from '@/lib/theme';
import type { MenuItem, Venue } from '@domain/catalogue';

type Styled = { style: StyleProp<ImageStyle> };

interface Props extends Styled {
  url?: string | null;
  illustration: number | undefined;
  illustrationFit?: 'cover' | 'contain';
}

/** The venue's own image, or our illustration where there is none or it fails to load. */
const Picture = memo(function Picture({
  url,
  illustration,
  illustrationFit = 'cover',
  style,
}: Props): ReactElement {
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const photo = url && url !== failedUrl ? url : null;
  return (
    <Image
      accessibilityLabel=""
      source={photo ? { uri: photo } : illustration}
      contentFit={photo ? 'cover' : illustrationFit}
      recyclingKey={photo ?? String(illustration)}
      cachePolicy="memory-disk"
      loading="eager"
      onError={photo ? () => setFailedUrl(photo) : undefined}
      style={[styles.ground, style]}
    />
  );
});

export function DishPicture({
  dish,
  style,
}: Styled & { dish: Pick<MenuItem, 'photoUrl' | 'picture'> }): ReactElement {
  const illustration = dishPictures[dish.picture ?? ''] ?? dishPictures.cloche;
  return (
    <Picture
      url={dish.photoUrl}
      illustration={illustration}
      illustrationFit="contain"
      style={style}
    />
  );
}

export function VenueCover({ venue, style }: Styled & { venue: Venue }): ReactElement {
  const cover =
    brandCovers[venue.brand ?? ''] ??
    cuisineCovers[venue.cuisines[0] ?? ''] ??
    cuisineCovers.russian;
  return <Picture illustration={cover} style={style} />;
}

export function VenueMark({ venue, style }: Styled & { venue: Venue }): ReactElement {
  return (
    <Picture
      url={venue.logoUrl}
      illustration={brandMarks[venue.brand ?? ''] ?? brandMarks.fallback}
      style={style}
    />
  );
}

const styles = StyleSheet.create({ ground: { backgroundColor: colors.pictureEdge } });
