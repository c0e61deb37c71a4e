import { View } from 'react-native';

import type { PdfViewProps } from '@/adapters/PdfView';

/** Tests raise its callbacks with `fireEvent(screen.getByTestId('pdf-view'), 'passwordRequired')`. */
export function FakePdfView(props: PdfViewProps) {
  return <View testID="pdf-view" {...props} />;
}
