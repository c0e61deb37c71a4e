import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/common/PagedList';
import { getCreatePath } from '@/components/staff/CreateSheet';
import { hasPermission } from '@/domain/permissions';
import { listFilterPeriods } from '@/domain/reports';
import type { ReportAuthority } from '@/generated';
import { formatMonth } from '@/i18n/format';
import { formatReportPeriod } from '@/i18n/reportPeriods';
import { useCurrentCompany } from '@/state/companies';
import { useReports } from '@/state/reports';
import { ChipRow } from '@/ui/Chip';
import { FilterChip } from '@/ui/FilterChip';
import { SearchField } from '@/ui/SearchField';
import { Toolbar } from '@/ui/Toolbar';

import { listAuthorityOptions } from './AuthorityBadge';
import { ReportRow } from './ReportRow';

/** The Archive tab's second segment. */
export function FiledReports() {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const [searchQuery, setSearchQuery] = useState('');
  const [period, setPeriod] = useState<string | null>(null);
  const [authority, setAuthority] = useState<ReportAuthority | null>(null);
  const reportsQuery = useReports(company.id, { query: searchQuery || undefined, period, authority });
  const periodOptions = listFilterPeriods(company).map((value) => ({ value, label: formatReportPeriod(value) }));
  const addAction = { label: t('reports.add'), onPress: () => router.push(getCreatePath(company.id, 'reports')) };

  return (
    <>
      <Toolbar>
        <SearchField placeholder={t('reports.search')} onSearch={setSearchQuery} />
        <ChipRow>
          <FilterChip
            title={t('reports.fields.period')}
            emptyLabel={t('reports.anyPeriod')}
            options={periodOptions}
            value={period}
            onChange={setPeriod}
          />
          <FilterChip
            title={t('reports.fields.authority')}
            emptyLabel={t('reports.allTypes')}
            options={listAuthorityOptions()}
            value={authority}
            onChange={setAuthority}
          />
        </ChipRow>
      </Toolbar>
      <PagedList
        query={reportsQuery}
        renderItem={(report) => <ReportRow report={report} />}
        getSectionTitle={(report) => formatMonth(report.filedAt)}
        isFiltered={searchQuery !== '' || period !== null || authority !== null}
        empty={{
          icon: 'report',
          tone: 'success',
          title: t('reports.emptyTitle'),
          hint: t('reports.emptyHint'),
          action: hasPermission(company, 'team') ? addAction : undefined,
        }}
      />
    </>
  );
}
