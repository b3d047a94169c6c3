import * as z from 'zod';

export const STATUS_FLOW = ['placed', 'accepted', 'cooking', 'en_route', 'delivered'] as const;

export const orderStatusSchema = z.enum([...STATUS_FLOW, 'cancelled']);
export type OrderStatus = z.infer<typeof orderStatusSchema>;

export const isFinished = (status: OrderStatus): boolean =>
  status === 'delivered' || status === 'cancelled';
