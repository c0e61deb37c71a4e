import { router } from 'expo-router';

import { Row, type RowProps } from '@/ui/Row';

/** A menu row that opens the screen at `href`. */
export function LinkRow({ href, ...rowProps }: Omit<RowProps, 'onPress'> & { href: string }) {
  return <Row hasChevron {...rowProps} onPress={() => router.navigate(href)} />;
}
