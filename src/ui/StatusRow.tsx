import type { ReactNode } from 'react';

import { BadgeRow } from './BadgeRow';
import { Row, type RowProps } from './Row';
import { useIsSingleColumn } from './useIsNarrow';

export interface StatusRowProps extends Omit<RowProps, 'children'> {
  /** Replaces `trailing`. */
  badge?: ReactNode;
}

/** A Row with a badge on the right. Where that would split the title's words, the badge moves under the texts. */
export function StatusRow({ badge, ...rowProps }: StatusRowProps) {
  const isSingleColumn = useIsSingleColumn();
  if (!badge) return <Row {...rowProps} />;
  return (
    <Row {...rowProps} trailing={!isSingleColumn && badge}>
      {isSingleColumn && <BadgeRow>{badge}</BadgeRow>}
    </Row>
  );
}
