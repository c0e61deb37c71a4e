import { hashKey, type Query, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getGrantedAccess, type GrantedAccess } from '@/generated';
import { getData } from '@/net/http';

import { Drafts } from './chat/Drafts';
import { useChatServices } from './chat/services';
import { buildCompanyKey } from './companies';
import { MEDIA_KEY } from './files';
import { useProfile } from './profile';
import { type Session, useSession } from './session';

const RECORD_NAME = 'grantedAccess';

/**
 * Deletes the cached data of each company in which the user's permissions have changed. The server reconnects the
 * socket after every access change, and a connection refreshes this query.
 */
export function useRevokedDataCleanup(): void {
  const session = useSession();
  const { drafts } = useChatServices();
  const { data: access } = useQuery({
    queryKey: [RECORD_NAME],
    queryFn: ({ signal }) => getData(getGrantedAccess({ signal })),
    // A manager's access does not depend on memberships.
    enabled: useProfile().staffRole !== 'manager',
    meta: { isTransient: true },
  });
  useEffect(() => {
    // A failed cleanup runs again at the next start.
    if (access) deleteRevokedData(session, drafts, access).catch(() => undefined);
  }, [session, drafts, access]);
}

async function deleteRevokedData(
  { storage, userFiles, queryClient }: Session,
  drafts: Drafts,
  access: GrantedAccess,
): Promise<void> {
  const companyIds = listChangedCompanyIds(await storage.readRecord<GrantedAccess>(RECORD_NAME), access);
  if (companyIds.length > 0) {
    const queryCache = queryClient.getQueryCache();
    const queries = [
      ...queryCache.findAll({
        predicate: (query) => refersToCompany(query, companyIds) && !isOpenCompany(query, access),
      }),
      // The details of a file do not name its company.
      ...queryCache.findAll({ queryKey: MEDIA_KEY }),
    ];
    void queryClient.resetQueries({ predicate: (query) => queries.includes(query) });
    await Promise.all(queries.map((query) => storage.deleteCacheEntry(query.queryHash)));
    await userFiles.clearCache();
    await Promise.all(companyIds.map((companyId) => drafts.removeQuote(companyId)));
  }
  // Written last, so an interrupted cleanup runs again.
  await storage.writeRecord(RECORD_NAME, access);
}

/** A gained permission counts too: a thread's catch-up would never fetch the earlier confidential messages. */
function listChangedCompanyIds(previous: GrantedAccess | null, current: GrantedAccess): string[] {
  return Object.entries(previous?.permissionsByCompany ?? {})
    .filter(([id, permissions]) => permissions.join() !== current.permissionsByCompany[id]?.join())
    .map(([id]) => id);
}

/** Searches the data too, because a list across companies has no company id in its key. */
function refersToCompany({ queryKey, state }: Query, companyIds: string[]): boolean {
  const json = JSON.stringify([queryKey, state.data]);
  return queryKey[0] !== RECORD_NAME && companyIds.some((id) => json.includes(id));
}

/** The details of a company that is open and still accessible are only refetched: a reset would unmount its screens. */
function isOpenCompany(query: Query, access: GrantedAccess): boolean {
  const companyIds = Object.keys(access.permissionsByCompany);
  return query.isActive() && companyIds.some((id) => hashKey(buildCompanyKey(id)) === query.queryHash);
}
