import type { ComponentProps, ReactNode } from 'react';

import { FormSkeleton } from '@/ui/ScreenSkeletons';

import { getVisibleData, QueryView } from './QueryView';
import { Screen, type ScreenProps } from './Screen';

type QueryScreenProps<Data> = ComponentProps<typeof QueryView<Data>> & Pick<ScreenProps, 'title' | 'subtitle'>;

/** A QueryView whose `children` render a whole screen, by default a form. `title` heads the other states. */
export function QueryScreen<Data>({
  query,
  skeleton = <FormSkeleton />,
  children,
  ...screenProps
}: QueryScreenProps<Data>): ReactNode {
  const data = getVisibleData(query);
  if (data !== undefined) return children(data);
  return (
    <Screen {...screenProps}>
      <QueryView query={query} skeleton={skeleton}>
        {children}
      </QueryView>
    </Screen>
  );
}
