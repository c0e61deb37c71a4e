import type { ComponentProps, ReactNode } from 'react';

import { getVisibleData, QueryView } from './QueryView';
import { Screen } from './Screen';

type QueryScreenProps<Data> = ComponentProps<typeof QueryView<Data>> & { title: string };

/** A QueryView whose `children` render a whole screen, such as a form. `title` heads the other states. */
export function QueryScreen<Data>({ title, query, children }: QueryScreenProps<Data>): ReactNode {
  const data = getVisibleData(query);
  if (data !== undefined) return children(data);
  return (
    <Screen title={title}>
      <QueryView query={query}>{children}</QueryView>
    </Screen>
  );
}
