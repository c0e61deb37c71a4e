import type { ComponentProps, ReactNode } from 'react';

import { isAccessError } from '@/domain/errors';

import { QueryView } from './QueryView';
import { Screen } from './Screen';

type QueryScreenProps<Data> = ComponentProps<typeof QueryView<Data>> & { title: string };

/** A QueryView whose `children` render a whole screen, such as a form. `title` heads the other states. */
export function QueryScreen<Data>({ title, query, children }: QueryScreenProps<Data>): ReactNode {
  if (query.data !== undefined && !isAccessError(query.error)) return children(query.data);
  return (
    <Screen title={title}>
      <QueryView query={query}>{children}</QueryView>
    </Screen>
  );
}
