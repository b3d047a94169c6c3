import type { TextStyle } from 'react-native';

import type { OrderStatus } from '@domain/status';

export const colors = {
  forest: '#1B5E20',
  pine: '#17481B',
  ink: '#0A0A0A',
  charcoal: '#1A1A1A',
  gold: '#F5C518',
  goldLight: '#FFE066',
  goldDark: '#D4A800',
  text: '#FFFFFF',
  muted: '#D0D0D0',
  success: '#81D486',
  danger: '#FF8A80',
  warning: '#FFB74D',
  sky: '#8CCBFF',
  lilac: '#D9A7E6',
  coral: '#FF9E80',
  badge: '#C62828',
  smoke: 'rgba(10, 10, 10, 0.4)',
  scrim: 'rgba(0, 0, 0, 0.65)',
  hairline: 'rgba(255, 255, 255, 0.08)',
  track: 'rgba(255, 255, 255, 0.16)',
  /** Every illustration fades to this at its edges, so it can sit in a frame of any shape. */
  pictureEdge: '#171412',
  mapLand: '#17211B',
  mapPark: '#18301F',
  mapWater: '#16394A',
  mapStreet: '#33443A',
  mapHighway: '#4F6553',
} as const;

export const statusColors: Record<OrderStatus, string> = {
  placed: colors.warning,
  accepted: colors.sky,
  cooking: colors.lilac,
  en_route: colors.coral,
  delivered: colors.success,
  cancelled: colors.danger,
};

/** A `#RRGGBB` colour at the given opacity. */
export const tint = (color: string, opacity: number): string =>
  color +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

export const glow = (color: string): string => `0 4px 18px ${tint(color, 0.35)}`;

export const radii = { picture: 12, field: 14, card: 16, chip: 22, sheet: 24 } as const;

export const typography = {
  display: { fontSize: 40, lineHeight: 46, fontWeight: '800' },
  hero: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  card: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '700' },
  caption: { fontSize: 13, lineHeight: 17, fontWeight: '400' },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
} as const satisfies Record<string, TextStyle>;

export const TOUCH_SIZE = 44;
export const COLUMN_WIDTH = 600;
export const MOTION_MS = 200;
