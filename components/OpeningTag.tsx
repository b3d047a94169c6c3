import type { ReactElement } from 'react';

import { t } from '@/lib/i18n';
import { colors } from '@/lib/theme';
import { type Opening, takesOrders } from '@domain/hours';

import { Tag } from './Tag';

export function openingText(opening: Opening, brief = false): string {
  if (opening.state === 'paused') return t('venue.paused');
  if (opening.state === 'closed') return t('venue.opensAt', { time: opening.opensAt });
  if (brief) return t('venue.open');
  return opening.state === 'open'
    ? t('venue.openUntil', { time: opening.closesAt })
    : t('venue.alwaysOpen');
}

export function OpeningTag({
  opening,
  brief,
}: {
  opening: Opening;
  brief?: boolean;
}): ReactElement {
  return (
    <Tag
      label={openingText(opening, brief)}
      color={takesOrders(opening) ? colors.success : colors.warning}
    />
  );
}
