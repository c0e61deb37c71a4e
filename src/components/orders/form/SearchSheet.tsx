import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { QueryView } from '@/components/common/QueryView';
import { ShowMoreButton } from '@/components/common/ShowMoreButton';
import type { PagedQuery } from '@/state/usePagedQuery';
import { SearchField } from '@/ui/SearchField';
import { Sheet, type SheetProps } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

interface SearchProps {
  placeholder: string;
  renderResults: (searchQuery: string) => ReactNode;
}

/** A sheet whose search starts empty each time that it opens. */
export function SearchSheet({ sheet, title, ...searchProps }: SearchProps & Pick<SheetProps, 'sheet' | 'title'>) {
  return (
    <Sheet sheet={sheet} title={title}>
      <Search {...searchProps} />
    </Sheet>
  );
}

function Search({ placeholder, renderResults }: SearchProps) {
  const [searchQuery, setSearchQuery] = useState('');
  return (
    <>
      <SearchField placeholder={placeholder} background="inset" onSearch={setSearchQuery} />
      {renderResults(searchQuery)}
    </>
  );
}

interface SearchResultsProps<Item> {
  query: PagedQuery<Item>;
  emptyText: string;
  renderItem: (item: Item) => ReactElement;
}

export function SearchResults<Item>({ query, emptyText, renderItem }: SearchResultsProps<Item>) {
  return (
    <QueryView query={query}>
      {(items) => (
        <View>
          {items.map(renderItem)}
          {items.length === 0 && (
            <Text color="textSecondary" align="center" style={{ padding: spacing.xl }}>
              {emptyText}
            </Text>
          )}
          {query.hasNextPage && <ShowMoreButton query={query} />}
        </View>
      )}
    </QueryView>
  );
}
