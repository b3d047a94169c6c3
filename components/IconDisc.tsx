import type { ReactElement } from 'react';
import { View } from 'react-native';

import { tint } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { layout } from './layout';

interface Props {
  icon: IconName;
  color: string;
  size?: number;
}

export function IconDisc({ icon, color, size = 44 }: Props): ReactElement {
  const disc = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View style={[layout.centre, disc, { backgroundColor: tint(color, 0.16) }]}>
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}
