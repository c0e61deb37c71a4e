import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { QueueRow } from '@/components/review/QueueRow';
import { useReviewQueue, useReviewQueueCount } from '@/state/documents';
import { SearchField } from '@/ui/SearchField';
import { Toolbar } from '@/ui/Toolbar';

export default function ReviewQueueScreen() {
  const { t } = useTranslation();
  const [searchQuery, setSearchQuery] = useState('');
  const queueQuery = useReviewQueue(searchQuery);
  const count = useReviewQueueCount();

  return (
    <Screen
      isLarge
      hasBack={false}
      title={t('staff.tabs.documents')}
      subtitle={count > 0 ? t('documents.queue.count', { count }) : t('documents.queue.allClients')}
    >
      <Toolbar>
        <SearchField placeholder={t('documents.queue.search')} onSearch={setSearchQuery} />
      </Toolbar>
      <PagedList
        query={queueQuery}
        renderItem={(attachment) => <QueueRow attachment={attachment} searchQuery={searchQuery} />}
        isFiltered={searchQuery !== ''}
        empty={{
          icon: 'approvals',
          tone: 'success',
          title: t('documents.queue.emptyTitle'),
          hint: t('documents.queue.emptyHint'),
        }}
      />
    </Screen>
  );
}
