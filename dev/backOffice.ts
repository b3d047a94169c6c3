// The back office's whole contract, one step at a time, with the secret key that a real one holds.

import type { Point } from '@domain/geo';
import { type OrderStatus, STATUS_FLOW } from '@domain/status';

import { backOfficeClient } from './clients';

const orders = () => backOfficeClient().from('orders');

export const nextStatus = (status: OrderStatus): OrderStatus | undefined =>
  STATUS_FLOW.find((_next, index) => STATUS_FLOW[index - 1] === status);

export async function setStatus(orderId: string, status: OrderStatus): Promise<void> {
  await orders().update({ status }).eq('id', orderId).throwOnError();
}

/** Walks the order through every status up to this one. */
export async function advanceTo(orderId: string, goal: OrderStatus): Promise<void> {
  const { data } = await orders().select('status').eq('id', orderId).single().throwOnError();
  for (let status: OrderStatus = data.status; status !== goal;) {
    status = nextStatus(status) ?? goal;
    await setStatus(orderId, status);
  }
}

export const deliver = (orderId: string): Promise<void> => advanceTo(orderId, 'delivered');

export async function moveEta(orderId: string, etaAt: Date): Promise<void> {
  await orders().update({ eta_at: etaAt }).eq('id', orderId).throwOnError();
}

export async function emitPosition(orderId: string, point: Point, at = new Date()): Promise<void> {
  await backOfficeClient()
    .from('courier_positions')
    .insert({ order_id: orderId, lat: point.lat, lng: point.lng, at })
    .throwOnError();
}
