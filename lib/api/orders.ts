import * as z from 'zod';

import {
  type Order,
  type OrderDraft,
  orderSchema,
  type Placement,
  type Tracking,
  trackingSchema,
} from '@domain/order';
import { type Quote, quoteSchema } from '@domain/quote';

import { callFunction, callSql } from './call';

export const fetchQuote = (draft: OrderDraft): Promise<Quote> =>
  callFunction('customer', 'quote-order', draft, quoteSchema);

export const placeOrder = (placement: Placement): Promise<Order> =>
  callFunction('customer', 'place-order', placement, orderSchema);

export const cancelOrder = (orderId: string): Promise<Order> =>
  callFunction('customer', 'cancel-order', { orderId }, orderSchema);

export const fetchTracking = (orderId: string): Promise<Tracking> =>
  callFunction('customer', 'order-status', { orderId }, trackingSchema);

/** Null when the customer has no such order. */
export async function fetchOrder(orderId: string): Promise<Order | null> {
  if (!z.regexes.guid.test(orderId)) return null;
  return callSql('customer', 'find_order', { order_id: orderId }, orderSchema.nullable());
}

export const fetchOrderByKey = (key: string): Promise<Order | null> =>
  callSql('customer', 'find_order', { idempotency_key: key }, orderSchema.nullable());

export const fetchOpenOrders = (): Promise<Order[]> =>
  callSql('customer', 'open_orders', {}, orderSchema.array());

export const fetchPastOrders = (beforeNumber: number | null, take: number): Promise<Order[]> =>
  callSql('customer', 'past_orders', { before_number: beforeNumber, take }, orderSchema.array());
