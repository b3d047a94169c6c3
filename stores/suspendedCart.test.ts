import { aDish, aVenue } from '@/testing/samples';
import { buildLine } from '@domain/lines';

import { addLine, useCart } from './cart';
import { signOut } from './device';
import { usePendingOrder } from './pendingOrder';
import { useSession } from './session';
import { resumeCart, useSuspendedCart } from './suspendedCart';

const addDish = (name) => addLine(aVenue(), buildLine(aDish(name, 500), [], 1));
const getDishNames = () => useCart.getState().lines.map(({ name }) => name);

describe('after a session expires', () => {
  beforeEach(async () => {
    useSession.setState({ customer: { id: 'owner', email: 'owner@example.com' } });
    addDish('Pie');
    usePendingOrder.setState({ key: 'pending-key' });
    await signOut({ expired: true });
  });

  test('a guest sees an empty cart', () => {
    expect(getDishNames()).toEqual([]);
  });

  test('the same customer gets the cart and the pending key back', () => {
    resumeCart('owner');
    expect(getDishNames()).toEqual(['Pie']);
    expect(usePendingOrder.getState().key).toBe('pending-key');
  });

  test('another customer gets neither, and the suspended cart is deleted', () => {
    resumeCart('other');
    expect(getDishNames()).toEqual([]);
    expect(usePendingOrder.getState().key).toBeNull();
    expect(useSuspendedCart.getState().suspended).toBeNull();
  });

  test.each(['owner', 'other'])('a cart filled as a guest survives sign-in as %s', (customerId) => {
    addDish('Borscht');
    resumeCart(customerId);
    expect(getDishNames()).toEqual(['Borscht']);
  });
});
