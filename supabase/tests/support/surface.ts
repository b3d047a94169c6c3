// Everything that the server offers, with who may use it and a call that works.

import { randomUUID } from 'node:crypto';

import { advanceTo, emitPosition } from '@/dev/backOffice';
import { callFunction, callSql } from '@/dev/clients';
import type { Customer } from '@/dev/signIn';
import { CITY_CENTRES } from '@domain/geo';
import type { Placement } from '@domain/order';

import { createCustomer } from './customers';
import { addPastOrders, placementAt, placeOrder } from './orders';
import { createVenue } from './venues';

/** One customer with a row in every table. */
export interface World {
  owner: Customer;
  placement: Placement;
  venueId: string;
  addressId: string;
  /** On its way, under the key `OWNERS_KEY`. */
  orderId: string;
  placedOrderId: string;
}

const OWNERS_KEY = 'owner';
const TEXT = 'Очень вкусно';
const HERE = { city: 'moscow', ...CITY_CENTRES.moscow };
const addressWith = (id: string) => ({
  ...HERE,
  id,
  line: 'улица Арбат, 1',
  apartment: '1',
  exact: true,
  isDefault: true,
});

export async function createWorld(): Promise<World> {
  const [owner, kitchen] = await Promise.all([createCustomer(), createVenue()]);
  const [venueId, addressId] = [kitchen.venue.id, randomUUID()];
  await addPastOrders(owner, kitchen, 1);
  const { id: placedOrderId } = await placeOrder(owner, kitchen);
  const { id: orderId } = await placeOrder(owner, kitchen, { idempotencyKey: OWNERS_KEY });
  await advanceTo(orderId, 'en_route');
  await emitPosition(orderId, kitchen.venue);
  await callSql(owner.client, 'save_addresses', { addresses: [addressWith(addressId)] });
  await callSql(owner.client, 'set_favourites', { venue_ids: [venueId], favourite: true });
  await callFunction(owner.client, 'send-feedback', { text: TEXT });
  return {
    owner,
    placement: placementAt(kitchen, { basket: { Pizza: 1 } }),
    venueId,
    addressId,
    orderId,
    placedOrderId,
  };
}

export interface Endpoint {
  /** `customer` is anyone signed in, about their own data. `owner` is only the order's owner. */
  openTo: 'everyone' | 'customer' | 'owner' | 'server';
  input?: (world: World) => object;
  /** Something that the owner's reply holds, and nobody else's may. */
  secret?: (world: World) => string;
}

const ownerId = ({ owner }: World) => owner.id;

export const SQL_FUNCTIONS: Record<string, Endpoint> = {
  advertised_codes: { openTo: 'everyone' },
  nearby_venues: {
    openTo: 'everyone',
    input: (w) => ({ ...HERE, cuisine: 'pizza', only_ids: [w.venueId], skip: 0, take: 1 }),
  },
  search_catalogue: { openTo: 'everyone', input: () => ({ ...HERE, query: 'борщ' }) },
  venue_menu: { openTo: 'everyone', input: (w) => ({ venue_id: w.venueId, max_items: 1 }) },
  my_profile: { openTo: 'customer', secret: ownerId },
  save_contact: {
    openTo: 'customer',
    input: () => ({ display_name: 'Аня', phone: '' }),
    secret: ownerId,
  },
  my_addresses: { openTo: 'customer', secret: (w) => w.addressId },
  save_addresses: {
    openTo: 'customer',
    input: (w) => ({ addresses: [{ ...addressWith(w.addressId), floor: '2' }] }),
  },
  remove_address: { openTo: 'customer', input: (w) => ({ address_id: w.addressId }) },
  my_favourites: { openTo: 'customer', secret: (w) => w.venueId },
  set_favourites: {
    openTo: 'customer',
    input: (w) => ({ venue_ids: [w.venueId], favourite: false }),
  },
  usual_dishes: { openTo: 'customer', input: () => HERE, secret: (w) => w.venueId },
  open_orders: { openTo: 'customer', secret: ownerId },
  past_orders: {
    openTo: 'customer',
    input: () => ({ before_number: null, take: 5 }),
    secret: ownerId,
  },
  points_history: {
    openTo: 'customer',
    input: () => ({ before_number: null, take: 5 }),
    secret: () => 'earn',
  },
  find_order: { openTo: 'customer', input: (w) => ({ order_id: w.orderId }), secret: ownerId },
  order_facts: {
    openTo: 'customer',
    input: (w) => ({
      ...CITY_CENTRES.moscow,
      venue_id: w.venueId,
      item_ids: [],
      promo_code: null,
      idempotency_key: OWNERS_KEY,
    }),
    secret: ownerId,
  },
  delete_my_account: { openTo: 'customer' },
  track_order: { openTo: 'owner', input: (w) => ({ order_id: w.orderId }) },
  cancel_placed_order: { openTo: 'owner', input: (w) => ({ order_id: w.placedOrderId }) },
  leave_feedback: { openTo: 'owner', input: (w) => ({ message: TEXT, order_id: w.orderId }) },
  commit_order: {
    openTo: 'server',
    input: (w) => ({
      priced: { profile_id: w.owner.id, idempotency_key: OWNERS_KEY },
      offer_digest: '',
    }),
  },
};

export const EDGE_FUNCTIONS: Record<string, Endpoint> = {
  'suggest-address': { openTo: 'everyone', input: () => ({ query: 'Тверская 7', city: 'moscow' }) },
  'quote-order': { openTo: 'customer', input: (w) => ({ ...w.placement, promoCode: 'FIRST10' }) },
  'place-order': {
    openTo: 'customer',
    input: (w) => ({ ...w.placement, promoCode: null, changeFrom: 5000, phone: '89001234567' }),
    secret: ownerId,
  },
  'delete-account': { openTo: 'customer' },
  'order-status': { openTo: 'owner', input: (w) => ({ orderId: w.orderId }) },
  'cancel-order': { openTo: 'owner', input: (w) => ({ orderId: w.placedOrderId }) },
  'send-feedback': { openTo: 'owner', input: (w) => ({ text: TEXT, orderId: w.orderId }) },
};
