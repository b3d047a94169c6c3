import type { ReactElement } from 'react';

import { statusColors } from '@/lib/theme';
import type { OrderStatus } from '@domain/status';

import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';

export const STATUS_ICONS: Record<OrderStatus, IconName> = {
  placed: 'receipt',
  accepted: 'thumbs-up',
  cooking: 'flame',
  en_route: 'bicycle',
  delivered: 'checkmark-done',
  cancelled: 'close',
};

export function StatusDisc({ status, size }: { status: OrderStatus; size?: number }): ReactElement {
  return <IconDisc icon={STATUS_ICONS[status]} color={statusColors[status]} size={size} />;
}
