import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/common/PagedList';
import type { IntegrationSystem, SyncedDocumentResponse, SyncedDocumentType } from '@/generated';
import { formatDayAndMonth, formatMoney, formatMonth, joinParts } from '@/i18n/format';
import { useCurrentCompany } from '@/state/companies';
import { useSyncedDocuments } from '@/state/integrations';
import { Badge } from '@/ui/Badge';
import { ChipRow } from '@/ui/Chip';
import { FigureRow } from '@/ui/FigureRow';
import { FilterChip } from '@/ui/FilterChip';
import { TextListSkeleton } from '@/ui/ScreenSkeletons';
import { SearchField } from '@/ui/SearchField';
import { Toolbar } from '@/ui/Toolbar';

const DOCUMENT_TYPES: SyncedDocumentType[] = [
  'invoice_issued',
  'invoice_received',
  'shipment',
  'supply',
  'act_issued',
  'act_received',
];

export function SyncedDocumentList({ system }: { system: IntegrationSystem }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [type, setType] = useState<SyncedDocumentType | null>(null);
  const documentsQuery = useSyncedDocuments(useCurrentCompany().id, system, { query, type });
  return (
    <>
      <Toolbar>
        <SearchField placeholder={t('integrations.documents.search')} onSearch={setQuery} />
        <ChipRow>
          <FilterChip
            title={t('integrations.documents.type')}
            emptyLabel={t('integrations.documents.allTypes')}
            options={DOCUMENT_TYPES.map((value) => ({ value, label: t(`integrations.documentTypes.${value}`) }))}
            value={type}
            onChange={setType}
          />
        </ChipRow>
      </Toolbar>
      <PagedList
        query={documentsQuery}
        skeleton={<TextListSkeleton />}
        renderItem={(document) => <SyncedDocumentRow document={document} />}
        getSectionTitle={(document) => formatMonth(document.documentDate)}
        isFiltered={query !== '' || type !== null}
        empty={{
          icon: 'documents',
          title: t('integrations.documents.emptyTitle'),
          hint: t('integrations.documents.emptyHint'),
        }}
      />
    </>
  );
}

function SyncedDocumentRow({ document }: { document: SyncedDocumentResponse }) {
  const { t } = useTranslation();
  const { type, number, currency } = document;
  const name = t('integrations.documents.name', { type: t(`integrations.documentTypes.${type}`), number });
  const amount = formatMoney(document.amountKopecks);
  return (
    <FigureRow
      title={document.counterparty ?? t('integrations.documents.noCounterparty')}
      subtitle={joinParts(formatDayAndMonth(document.documentDate), name)}
      figure={currency === 'RUB' ? amount : amount.replace('₽', () => currency)}
      badge={!document.isPosted && <Badge label={t('integrations.documents.notPosted')} />}
    />
  );
}
