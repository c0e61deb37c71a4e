import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { RequestRow } from '@/components/requests/RequestRow';
import { hasPermission } from '@/domain/permissions';
import type { RequestState } from '@/generated';
import { formatMonth } from '@/i18n/format';
import { useCurrentCompany } from '@/state/companies';
import { useDocumentRequests } from '@/state/documentRequests';
import { ChipRow } from '@/ui/Chip';
import { FilterChip } from '@/ui/FilterChip';
import { HeaderButton } from '@/ui/Header';
import { TextListSkeleton } from '@/ui/ScreenSkeletons';
import { Toolbar } from '@/ui/Toolbar';

const STATES: RequestState[] = ['open', 'returned', 'answered', 'closed', 'cancelled'];

export default function RequestsScreen() {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const [state, setState] = useState<RequestState | null>(null);
  const query = useDocumentRequests(company.id, { state });
  const createAction = hasPermission(company, 'team')
    ? { label: t('requests.create'), onPress: () => router.push(`/companies/${company.id}/requests/new`) }
    : undefined;

  return (
    <Screen
      title={t('requests.list.title')}
      subtitle={company.name}
      actions={createAction && <HeaderButton icon="add" {...createAction} />}
    >
      <Toolbar>
        <ChipRow>
          <FilterChip
            title={t('requests.list.status')}
            emptyLabel={t('requests.list.anyStatus')}
            options={STATES.map((value) => ({ value, label: t(`requests.statuses.${value}`) }))}
            value={state}
            onChange={setState}
          />
        </ChipRow>
      </Toolbar>
      <PagedList
        query={query}
        skeleton={<TextListSkeleton />}
        getSectionTitle={(request) => formatMonth(request.month)}
        renderItem={(request) => <RequestRow request={request} />}
        isFiltered={state !== null}
        empty={{
          icon: 'documents',
          title: t('requests.list.emptyTitle'),
          hint: t('requests.list.emptyHint'),
          action: createAction,
        }}
      />
    </Screen>
  );
}
