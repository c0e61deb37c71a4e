import type { PropsWithChildren } from 'react';

import { Text } from './Text';

/** An error beside the control that it concerns. */
export function ErrorText({ children }: PropsWithChildren) {
  return (
    <Text role="alert" variant="caption" color="error">
      {children}
    </Text>
  );
}
