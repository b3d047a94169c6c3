import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOnline } from '@/hooks/online';
import { COLUMN_WIDTH } from '@/lib/theme';

import { Backdrop } from './Backdrop';
import { EntranceView } from './EntranceView';
import { layout } from './layout';
import { OfflineBanner } from './OfflineBanner';

/** The room to leave above a screen's content. The offline banner takes the status bar's place. */
export function useTopGap(): number {
  const { top } = useSafeAreaInsets();
  return (useOnline() ? top : 0) + 12;
}

interface Props extends PropsWithChildren {
  /** The screen draws under the status bar, and keeps its own controls clear of it. */
  bleeds?: boolean;
  /** False for a screen that directly follows the splash screen. */
  animated?: boolean;
}

/** Every screen's frame: backdrop, offline banner, a centred column, and room for the keyboard. */
export function Screen({ bleeds, animated = true, children }: Props): ReactElement {
  const online = useOnline();
  const topGap = useTopGap();
  const Column = animated ? EntranceView : View;

  return (
    <Backdrop>
      {!online && <OfflineBanner />}
      {/* Edge-to-edge Android no longer resizes for the keyboard, so both phones pad. */}
      <KeyboardAvoidingView behavior="padding" style={styles.clip}>
        <Column style={[layout.fill, styles.column, { paddingTop: bleeds ? 0 : topGap }]}>
          {children}
        </Column>
      </KeyboardAvoidingView>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  clip: { flex: 1, overflow: 'hidden' },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
});
