import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttachmentResponse } from '@/generated';
import { Badge } from '@/ui/Badge';
import { BadgeRow } from '@/ui/BadgeRow';

import { DOC_TYPE_TONES } from './docTypes';

/** A wrapping line of the document's type, the given badges and its flags. */
export function DocumentBadges({ attachment, children }: PropsWithChildren<{ attachment: AttachmentResponse }>) {
  const { t } = useTranslation();
  const { docType, duplicateOfId, isConfidential } = attachment;
  return (
    <BadgeRow>
      {docType && <Badge tone={DOC_TYPE_TONES[docType]} label={t(`documents.types.${docType}`)} />}
      {children}
      {duplicateOfId !== null && <Badge tone="warning" icon="copy" label={t('documents.duplicate')} />}
      {isConfidential && <Badge icon="confidential" label={t('documents.confidential')} />}
    </BadgeRow>
  );
}
