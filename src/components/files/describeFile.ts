import { isImage, PDF_MIME } from '@/domain/files';
import { i18n } from '@/i18n';
import { formatFileSize, joinParts } from '@/i18n/format';

/** "PDF · 2 pages" or "Photo · 1.2 MB" */
export function describeFile(file: { mime: string; sizeBytes: number; pageCount?: number | null }): string {
  return joinParts(
    file.mime === PDF_MIME && 'PDF',
    isImage(file.mime) && i18n.t('files.photo'),
    file.pageCount ? i18n.t('files.pages', { count: file.pageCount }) : formatFileSize(file.sizeBytes),
  );
}
