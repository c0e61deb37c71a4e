import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/common/PagedList';
import type { PagedQuery } from '@/state/usePagedQuery';
import { Banner } from '@/ui/Banner';

import type { Finding } from './findings';

interface FindingListProps<Item> {
  finding: Finding;
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
}

/** The items of one finding, under what the finding means and what to do about it. */
export function FindingList<Item extends { id: string }>({ finding, ...listProps }: FindingListProps<Item>): ReactNode {
  const { t } = useTranslation();
  return (
    <PagedList
      {...listProps}
      header={
        Boolean(listProps.query.data?.length) && (
          <Banner tone="neutral" text={t(`statements.findings.${finding}.hint`)} />
        )
      }
      empty={{
        icon: 'approvals',
        tone: 'success',
        title: t('statements.noFindings'),
        hint: t('statements.noFindingsHint'),
      }}
    />
  );
}
