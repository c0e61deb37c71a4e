import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  connectIntegration,
  type ConnectIntegrationData,
  disconnectIntegration,
  type IntegrationResponse,
  type IntegrationSystem,
  listIntegrations,
  listSyncedDocuments,
  type SyncedDocumentResponse,
  type SyncedDocumentType,
  syncIntegration,
} from '@/generated';
import { getData } from '@/net/http';

import { buildCompanyKey } from './companies';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';
import { useServerEvent } from './useServerEvent';

export type ConnectionRequest = ConnectIntegrationData['body'];

const buildIntegrationsKey = (companyId: string) => [...buildCompanyKey(companyId), 'integrations'] as const;

export function useIntegrations(companyId: string): UseQueryResult<IntegrationResponse[]> {
  return useQuery({
    queryKey: buildIntegrationsKey(companyId),
    queryFn: async ({ signal }) => (await getData(listIntegrations({ path: { company_id: companyId }, signal }))).items,
  });
}

export function useSyncedDocuments(
  companyId: string,
  system: IntegrationSystem,
  filter: { query: string; type: SyncedDocumentType | null },
): PagedQuery<SyncedDocumentResponse> {
  return usePagedQuery({
    queryKey: [...buildIntegrationsKey(companyId), system, filter],
    fetchPage: (cursor, signal) =>
      listSyncedDocuments({ path: { company_id: companyId, system }, query: { ...filter, cursor }, signal }),
    isTransient: filter.query !== '',
  });
}

export function useConnectIntegration(companyId: string): UseMutationResult<unknown, Error, ConnectionRequest> {
  const refreshIntegrations = useRefreshIntegrations();
  return useMutation({
    mutationFn: (body) => connectIntegration({ path: { company_id: companyId }, body }),
    onSuccess: () => refreshIntegrations(companyId),
    meta: { isErrorHandled: true },
  });
}

export function useSyncIntegration(companyId: string): UseMutationResult<unknown, Error, IntegrationSystem> {
  const refreshIntegrations = useRefreshIntegrations();
  return useMutation({
    mutationFn: (system) => syncIntegration({ path: { company_id: companyId, system } }),
    onSuccess: () => refreshIntegrations(companyId),
  });
}

export function useDisconnectIntegration(companyId: string): UseMutationResult<unknown, Error, IntegrationSystem> {
  const queryClient = useQueryClient();
  const refreshIntegrations = useRefreshIntegrations();
  return useMutation({
    mutationFn: (system) => disconnectIntegration({ path: { company_id: companyId, system } }),
    onSuccess: (_response, system) => {
      queryClient.removeQueries({ queryKey: [...buildIntegrationsKey(companyId), system] });
      return refreshIntegrations(companyId);
    },
  });
}

export function useIntegrationLiveUpdates(): void {
  const refreshIntegrations = useRefreshIntegrations();
  useServerEvent('integration:update', ({ companyId }) => refreshIntegrations(companyId));
}

function useRefreshIntegrations(): (companyId: string) => Promise<void> {
  const queryClient = useQueryClient();
  return (companyId) => queryClient.invalidateQueries({ queryKey: buildIntegrationsKey(companyId) });
}
