import {
  type InfiniteData,
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAdapters } from '@/adapters';
import {
  cancelOrder,
  type CompanyEvent,
  createOrder,
  decideOrder,
  getOrder,
  getSingleTaxPreset,
  listOrders,
  type ListOrdersData,
  listPayees,
  type OrderCreate,
  type OrderDetails,
  type OrderPreset,
  type OrderResponse,
  type PageOrderResponse,
  type PayeeResponse,
  type PaymentTotal,
  sumAwaitingOrders,
} from '@/generated';
import { i18n } from '@/i18n';
import { getData } from '@/net/http';

import { buildCompanyKey } from './companies';
import { useCompanyList } from './useCompanyList';
import { useIdempotencyHeaders } from './useIdempotencyHeaders';
import { type ListFilter, type PagedQuery, usePagedQuery } from './usePagedQuery';
import { useServerEvent } from './useServerEvent';
import { useThrottledInvalidation } from './useThrottledInvalidation';

const REFRESH_INTERVAL_MS = 1000;

type OrderFilter = ListFilter<ListOrdersData>;

/** Orders and bank statements share one prefix, because a change of either can change the other. */
export const buildPaymentsKey = (companyId: string) => [...buildCompanyKey(companyId), 'payments'] as const;
const buildOrderListKey = (companyId: string) => [...buildPaymentsKey(companyId), 'orders'];
const buildOrderKey = (companyId: string, orderId: string) => [...buildPaymentsKey(companyId), 'order', orderId];

export function invalidatePayments(queryClient: QueryClient, companyId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: buildPaymentsKey(companyId) });
}

export function useOrders(companyId: string, filter: OrderFilter): PagedQuery<OrderResponse> {
  return useCompanyList(listOrders, { companyId, keyPrefix: buildOrderListKey(companyId), filter });
}

export function useAwaitingTotal(companyId: string): UseQueryResult<PaymentTotal> {
  return useQuery({
    queryKey: [...buildPaymentsKey(companyId), 'awaitingTotal'],
    queryFn: ({ signal }) => getData(sumAwaitingOrders({ path: { company_id: companyId }, signal })),
  });
}

export function useOrder(companyId: string, orderId: string): UseQueryResult<OrderDetails> {
  return useQuery({
    queryKey: buildOrderKey(companyId, orderId),
    queryFn: ({ signal }) => getData(getOrder({ path: { order_id: orderId }, signal })),
  });
}

/** Returns the order as a cached list has it, without its source and warnings, for use until its details load. */
export function useListedOrder(companyId: string, orderId: string): OrderDetails | undefined {
  const lists = useQueryClient().getQueriesData<InfiniteData<PageOrderResponse>>({
    queryKey: buildOrderListKey(companyId),
  });
  const orders = lists.flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? []);
  const order = orders.find(({ id }) => id === orderId);
  return order && { ...order, source: null, warnings: [] };
}

export function usePayees(companyId: string, query: string, enabled = true): PagedQuery<PayeeResponse> {
  return usePagedQuery({
    queryKey: [...buildPaymentsKey(companyId), 'payees', query],
    fetchPage: (cursor, signal) => listPayees({ path: { company_id: companyId }, query: { query, cursor }, signal }),
    isTransient: true,
    enabled,
  });
}

export function useLoadSingleTaxPreset(): UseMutationResult<OrderPreset, Error, void> {
  return useMutation({ mutationFn: () => getData(getSingleTaxPreset()) });
}

/** The mutation options that store the returned order. A failure refetches too: a conflict means that it has changed. */
function useOrderCacheUpdates(companyId: string) {
  const queryClient = useQueryClient();
  return {
    onSettled: (order: OrderDetails | null | undefined) => {
      if (order) queryClient.setQueryData(buildOrderKey(companyId, order.id), order);
      void invalidatePayments(queryClient, companyId);
    },
  };
}

export function useCreateOrder(companyId: string): UseMutationResult<OrderDetails, Error, OrderCreate> {
  const getHeaders = useIdempotencyHeaders();
  return useMutation({
    mutationFn: (body: OrderCreate) =>
      getData(createOrder({ path: { company_id: companyId }, body, headers: getHeaders(body) })),
    meta: { isErrorHandled: true },
    ...useOrderCacheUpdates(companyId),
  });
}

/** Asks for the device's biometrics or passcode first. The result is null if the user cancels that. */
export function useApproveOrder(order: OrderResponse): UseMutationResult<OrderDetails | null, Error, void> {
  const { deviceAuthenticator } = useAdapters();
  return useMutation({
    mutationFn: async () => {
      const isConfirmed = await deviceAuthenticator.confirmIdentity({
        promptMessage: i18n.t('orders.approval.confirm', { amountKopecks: order.amountKopecks }),
        cancelLabel: i18n.t('common.cancel'),
      });
      return isConfirmed ? getData(decideOrder({ path: { order_id: order.id }, body: { state: 'approved' } })) : null;
    },
    ...useOrderCacheUpdates(order.companyId),
  });
}

export function useRejectOrder(order: OrderResponse): UseMutationResult<OrderDetails, Error, string> {
  return useMutation({
    mutationFn: (reason: string) =>
      getData(decideOrder({ path: { order_id: order.id }, body: { state: 'rejected', reason } })),
    meta: { isErrorHandled: true },
    ...useOrderCacheUpdates(order.companyId),
  });
}

export function useCancelOrder(order: OrderResponse): UseMutationResult<OrderDetails, Error, void> {
  return useMutation({
    mutationFn: () => getData(cancelOrder({ path: { order_id: order.id } })),
    ...useOrderCacheUpdates(order.companyId),
  });
}

export function usePaymentLiveUpdates(): void {
  // One statement can mark hundreds of orders paid.
  const invalidateQueries = useThrottledInvalidation(REFRESH_INTERVAL_MS);
  const refreshPayments = ({ companyId }: CompanyEvent) => invalidateQueries(buildPaymentsKey(companyId));

  useServerEvent('order:new', refreshPayments);
  useServerEvent('order:update', refreshPayments);
  useServerEvent('reconciliation:update', refreshPayments);
}
