import type { ComponentProps, ReactElement } from 'react';

import { useAnnouncement } from '@/hooks/announcement';
import { colors } from '@/lib/theme';

import { Caption } from './Text';

type Props = ComponentProps<typeof Caption> & { children: string };

/** A short warning or error, which a screen reader speaks when it appears. */
export function AlertCaption(props: Props): ReactElement {
  useAnnouncement(props.children);
  return <Caption role="alert" color={colors.warning} {...props} />;
}
