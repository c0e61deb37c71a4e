import { type CalendarDate, getToday } from '@/domain/dates';
import { getOrderStatus, type OrderStatus } from '@/domain/orders';
import type { OrderResponse } from '@/generated';
import { useCurrentCompany } from '@/state/companies';
import { useCurrentTime } from '@/state/useCurrentTime';
import type { IconName } from '@/ui/Icon';
import type { Tone } from '@/ui/theme';

const CLOCK_INTERVAL_MS = 60_000;

export const STATUS_STYLES: Record<Exclude<OrderStatus, 'awaiting'>, { icon: IconName; tone: Tone }> = {
  approved: { icon: 'check', tone: 'success' },
  paid: { icon: 'paid', tone: 'success' },
  rejected: { icon: 'close', tone: 'error' },
  expired: { icon: 'expired', tone: 'neutral' },
  cancelled: { icon: 'cancelled', tone: 'neutral' },
};

export function useOrderStatus(order: OrderResponse): { status: OrderStatus; today: CalendarDate } {
  const today = getToday(useCurrentCompany().timeZone, new Date(useCurrentTime(CLOCK_INTERVAL_MS)));
  return { status: getOrderStatus(order, today), today };
}
