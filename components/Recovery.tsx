import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { t } from '@/lib/i18n';

import { Placeholder } from './Placeholder';
import { Screen } from './Screen';

interface Props extends PropsWithChildren {
  /** Leads away from whatever broke, before it is drawn again. */
  onLeave?: () => void;
}

/** Catches a render error and offers a way back. Stores live outside React, so the cart is whole. */
export class Recovery extends Component<Props, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  private readonly recover = (): void => {
    this.props.onLeave?.();
    this.setState({ crashed: false });
  };

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen>
        <Placeholder
          picture="failed"
          title={t('trouble.crashed')}
          message={t('trouble.cartIsSafe')}
          action={{ label: t('common.goHome'), onPress: this.recover }}
        />
      </Screen>
    );
  }
}
