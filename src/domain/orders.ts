import type { OrderResponse, OrderState } from '@/generated';

import type { CalendarDate } from './dates';

export const MAX_PAYEE_LENGTH = 160;
export const MAX_PURPOSE_LENGTH = 210;
export const MAX_REASON_LENGTH = 500;

export type OrderStatus = OrderState | 'paid';

/** A cached order can still have the awaiting state after its due date, so `today` decides. */
export function getOrderStatus(order: OrderResponse, today: CalendarDate): OrderStatus {
  if (order.paidAt) return 'paid';
  return order.state === 'awaiting' && order.dueDate < today ? 'expired' : order.state;
}
