import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/common/PagedList';
import { getChatPath } from '@/domain/paths';
import type { Period } from '@/domain/periods';
import type { DocType, ReviewState } from '@/generated';
import { formatMonth } from '@/i18n/format';
import { useCurrentCompany } from '@/state/companies';
import { useAttachments } from '@/state/documents';
import { ChipRow } from '@/ui/Chip';
import { FilterChip } from '@/ui/FilterChip';
import { SearchField } from '@/ui/SearchField';
import { Toolbar } from '@/ui/Toolbar';

import { listDocTypeOptions } from './docTypes';
import { DocumentRow } from './DocumentRow';
import { PeriodFilter } from './PeriodFilter';

const REVIEW_STATES: ReviewState[] = ['received', 'accepted', 'returned'];

/** The Archive tab's first segment. */
export function SentDocuments() {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const [searchQuery, setSearchQuery] = useState('');
  const [period, setPeriod] = useState<Period | null>(null);
  const [docType, setDocType] = useState<DocType | null>(null);
  const [reviewState, setReviewState] = useState<ReviewState | null>(null);
  const filter = { query: searchQuery || undefined, ...period, docType, reviewState };
  const attachmentsQuery = useAttachments(company.id, filter);

  return (
    <>
      <Toolbar>
        <SearchField placeholder={t('documents.archive.search')} onSearch={setSearchQuery} />
        <ChipRow>
          <PeriodFilter value={period} onChange={setPeriod} />
          <FilterChip
            title={t('documents.fields.docType')}
            emptyLabel={t('documents.archive.allTypes')}
            options={listDocTypeOptions()}
            value={docType}
            onChange={setDocType}
          />
          <FilterChip
            title={t('documents.archive.status')}
            emptyLabel={t('documents.archive.anyStatus')}
            options={REVIEW_STATES.map((value) => ({ value, label: t(`documents.statuses.${value}`) }))}
            value={reviewState}
            onChange={setReviewState}
          />
        </ChipRow>
      </Toolbar>
      <PagedList
        query={attachmentsQuery}
        renderItem={(attachment) => <DocumentRow attachment={attachment} />}
        getSectionTitle={(attachment) => formatMonth(attachment.documentDate)}
        isFiltered={Object.values(filter).some(Boolean)}
        empty={{
          icon: 'archive',
          title: t('documents.archive.emptyTitle'),
          hint: t('documents.archive.emptyHint'),
          action: { label: t('documents.archive.openChat'), onPress: () => router.navigate(getChatPath(company.id)) },
        }}
      />
    </>
  );
}
