import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/common/PagedList';
import { formatMonth } from '@/i18n/format';
import { useStaffDeadlines } from '@/state/agenda';

import { DeadlineRow } from './DeadlineRow';

/** The overdue and coming reports of all of a staff member's clients, or of those that match `searchQuery`. */
export function StaffDeadlineList({ searchQuery }: { searchQuery: string }) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useStaffDeadlines(searchQuery)}
      getSectionTitle={({ state, dueDate }) =>
        state === 'overdue' ? t('agenda.deadlines.overdue') : formatMonth(dueDate)
      }
      renderItem={(deadline) => <DeadlineRow deadline={deadline} hasCompanyName />}
      isFiltered={searchQuery !== ''}
      empty={{ icon: 'calendar', title: t('agenda.deadlines.emptyTitle'), hint: t('agenda.deadlines.emptyHint') }}
    />
  );
}
