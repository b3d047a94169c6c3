import * as z from 'zod';

import { cartSchema, useCart } from './cart';
import { usePendingOrder } from './pendingOrder';
import { createStored } from './stored';

const suspendedCartSchema = z.object({
  customerId: z.string(),
  cart: cartSchema,
  pendingOrderKey: z.string().nullable(),
});

/** The cart of a customer whose session expired. No screen reads it. */
export const useSuspendedCart = createStored(
  'suspendedCart',
  z.object({ suspended: suspendedCartSchema.nullable() }),
  { suspended: null },
);

export function suspendCart(customerId: string): void {
  useSuspendedCart.setState({
    suspended: {
      customerId,
      cart: useCart.getState(),
      pendingOrderKey: usePendingOrder.getState().key,
    },
  });
}

/** Restores the suspended cart if it belongs to `customerId`, and discards it otherwise. */
export function resumeCart(customerId: string): void {
  const { suspended } = useSuspendedCart.getState();
  if (!suspended) return;
  if (suspended.customerId === customerId) {
    usePendingOrder.setState({ key: suspended.pendingOrderKey });
    // A cart filled as a guest since then is newer.
    if (useCart.getState().lines.length === 0) useCart.setState(suspended.cart);
  }
  useSuspendedCart.reset();
}
