import Pdf from 'react-native-pdf';

import type { PdfViewProps } from '../PdfView';

const FIT_WIDTH = 0;
const MAX_SCALE = 5;

export function PdfView({ uri, password, onPageChange, onPasswordRequired, onError }: PdfViewProps) {
  return (
    <Pdf
      source={{ uri }}
      password={password}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      maxScale={MAX_SCALE}
      onLoadComplete={(pageCount) => onPageChange(1, pageCount)}
      onPageChanged={onPageChange}
      // The library has no error codes. Both platforms report "Password required or incorrect password."
      onError={(error) => (/password/i.test(error.message) ? onPasswordRequired() : onError())}
      style={{ flex: 1, backgroundColor: 'transparent' }}
    />
  );
}
