import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement } from 'react';

import { colors } from '@/lib/theme';

import { layout } from './layout';

export function Backdrop({ children }: PropsWithChildren): ReactElement {
  return (
    <LinearGradient
      colors={[colors.forest, colors.ink]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={layout.fill}
    >
      {children}
    </LinearGradient>
  );
}
