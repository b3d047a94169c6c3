import { randomUUID } from 'expo-crypto';
import * as z from 'zod';

import { Failure } from '@/lib/failure';
import { sameLines } from '@domain/lines';
import type { Order } from '@domain/order';

import { useCart } from './cart';
import { useCheckoutInput } from './checkout';
import { createStored } from './stored';

/** The idempotency key of a placement that has not yet brought an order back. */
export const usePendingOrder = createStored(
  'pendingOrder',
  z.object({ key: z.string().nullable() }),
  { key: null },
);

/** The key to place with. It is on the device before anything is sent, and every retry reuses it. */
export async function reserveOrderKey(): Promise<string> {
  const key = usePendingOrder.getState().key ?? randomUUID();
  usePendingOrder.setState({ key });
  if (!(await usePendingOrder.saved())) throw new Failure('storage');
  return key;
}

/** Retires the key, and the cart too if this order is what it holds. Tells whether it was. */
export function settlePendingOrder(order: Order): boolean {
  const isThisCart = sameLines(order.lines, useCart.getState().lines);
  // The cart goes first: a crash in between must not leave it orderable under a new key.
  if (isThisCart) useCart.reset();
  usePendingOrder.reset();
  useCheckoutInput.reset();
  return isThisCart;
}
