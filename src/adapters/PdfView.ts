export interface PdfViewProps {
  /** A local file. */
  uri: string;
  password: string | undefined;
  /** `pageNumber` starts at 1. */
  onPageChange: (pageNumber: number, pageCount: number) => void;
  /** The password is missing or wrong. */
  onPasswordRequired: () => void;
  onError: () => void;
}
