import { randomUUID } from 'node:crypto';

import { deliver } from '@/dev/backOffice';
import { callSql } from '@/dev/clients';
import { type Customer, signInByCode } from '@/dev/signIn';
import { pointsEntrySchema, type Profile, profileSchema } from '@domain/account';
import { POINTS_EARN_PERCENT } from '@domain/totals';

import { placeOrder } from './orders';
import { createVenue, removeVenue } from './venues';

export const freshEmail = (): string => `${randomUUID().slice(-12)}@kalach.test`;

export const createCustomer = (): Promise<Customer> => signInByCode(freshEmail());

/** The points come from one delivered order, so the first order is used. */
export async function createCustomerWithPoints(points: number): Promise<Customer> {
  const price = (points * 100) / POINTS_EARN_PERCENT;
  const [customer, caterer] = await Promise.all([
    createCustomer(),
    createVenue({ dishes: [{ name: 'Банкет', nameEn: 'Banquet', price }] }),
  ]);
  const order = await placeOrder(customer, caterer, { basket: { Banquet: 1 } });
  await deliver(order.id);
  await removeVenue(caterer);
  return customer;
}

export const profileOf = async ({ client }: Customer): Promise<Profile> =>
  profileSchema.parse(await callSql(client, 'my_profile'));

/** Oldest first, as `['earn 500', 'spend -200']`. */
export async function ledgerOf({ client }: Customer): Promise<string[]> {
  const entries = pointsEntrySchema.array().parse(await callSql(client, 'points_history'));
  return entries.map(({ kind, delta }) => `${kind} ${delta}`).reverse();
}
