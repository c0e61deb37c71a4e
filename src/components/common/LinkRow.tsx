import { router } from 'expo-router';

import { StatusRow, type StatusRowProps } from '@/ui/StatusRow';

/** A menu row that opens the screen at `href`. */
export function LinkRow({ href, ...rowProps }: Omit<StatusRowProps, 'onPress'> & { href: string }) {
  return <StatusRow hasChevron {...rowProps} onPress={() => router.navigate(href)} />;
}
