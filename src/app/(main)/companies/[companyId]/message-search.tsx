import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchResultRow } from '@/components/chat/SearchResultRow';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { useMessageSearch } from '@/state/chat/hooks';
import { useCurrentCompany } from '@/state/companies';
import { ScreenNotice } from '@/ui/ScreenNotice';
import { SearchField } from '@/ui/SearchField';
import { Toolbar } from '@/ui/Toolbar';

export default function MessageSearchScreen() {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const [searchQuery, setSearchQuery] = useState('');
  const resultsQuery = useMessageSearch(company.id, searchQuery);
  const hint = t('chat.search.startHint');

  return (
    <Screen title={t('chat.search.title')} subtitle={company.name}>
      <Toolbar>
        <SearchField autoFocus placeholder={t('chat.search.placeholder')} onSearch={setSearchQuery} />
      </Toolbar>
      {searchQuery === '' ? (
        <ScreenNotice icon="search" title={t('chat.search.startTitle')} hint={hint} />
      ) : (
        <PagedList
          query={resultsQuery}
          renderItem={(message) => <SearchResultRow message={message} />}
          empty={{ icon: 'search', tone: 'neutral', title: t('common.noResults'), hint }}
        />
      )}
    </Screen>
  );
}
