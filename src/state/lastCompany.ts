import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useSession } from './session';

const RECORD_NAME = 'lastCompanyId';

export function useLastCompanyId(): UseQueryResult<string | null> {
  const { storage } = useSession();
  return useQuery({
    queryKey: [RECORD_NAME],
    queryFn: () => storage.readRecord<string>(RECORD_NAME),
    gcTime: 0,
    meta: { isTransient: true },
  });
}

/** Makes the app start in `companyId` next time. */
export function useRememberCompany(companyId: string): void {
  const { storage } = useSession();
  // After a failed write the app starts on the company picker.
  useFocusEffect(
    useCallback(() => void storage.writeRecord(RECORD_NAME, companyId).catch(() => undefined), [storage, companyId]),
  );
}
