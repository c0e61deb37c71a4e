import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode, isAccessError } from '@/domain/errors';
import { getErrorText } from '@/i18n/errors';
import { ScreenNotice } from '@/ui/ScreenNotice';
import { ListSkeleton } from '@/ui/ScreenSkeletons';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  /** The loading state. By default that is a list that fills the screen. */
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Returns the data of `query`, unless the server has since refused access to it. */
export function getVisibleData<Data>({
  data,
  error,
}: {
  data: Data | undefined;
  error: Error | null;
}): Data | undefined {
  return isAccessError(error) ? undefined : data;
}

/** Shows the data of `query`, or its loading or failure state. A failed refresh keeps the cached data visible. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  const data = getVisibleData(query);
  if (data !== undefined) return children(data);
  if (query.error) return <ErrorNotice error={query.error} onRetry={() => query.refetch()} />;
  return skeleton ?? <ListSkeleton />;
}

export function ErrorNotice({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const action = { label: t('common.retry'), onPress: onRetry };
  const hint = getErrorText(error);
  const code = getErrorCode(error);
  if (code === 'no_connection') {
    return (
      <ScreenNotice
        icon="offline"
        tone="warning"
        title={t('common.noConnection')}
        hint={t('common.offlineHint')}
        action={action}
      />
    );
  }
  if (code === 'not_found')
    return <ScreenNotice icon="search" tone="neutral" title={t('common.notFound')} hint={hint} />;
  if (isAccessError(error)) return <NoAccessNotice hint={hint} />;
  return <ScreenNotice icon="error" tone="error" title={t('common.loadFailed')} hint={hint} action={action} />;
}

export function NoAccessNotice({ hint }: { hint: string }) {
  const { t } = useTranslation();
  return <ScreenNotice icon="confidential" tone="neutral" title={t('common.noAccess')} hint={hint} />;
}
