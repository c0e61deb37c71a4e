import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeFile } from '@/components/files/describeFile';
import { FileField } from '@/components/files/FileField';
import { MediaThumbnail } from '@/components/files/MediaThumbnail';
import type { AttachmentResponse } from '@/generated';
import { formatAmountInput, formatDate, formatMoney, joinParts } from '@/i18n/format';
import { useAttachments } from '@/state/documents';
import { useCurrentCompany } from '@/state/companies';
import { Button } from '@/ui/Button';
import { FieldFrame } from '@/ui/form/FieldFrame';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Row';
import { useSheet } from '@/ui/useSheet';

import { fillValues, type OrderFormState } from './orderSchema';
import { SearchResults, SearchSheet } from './SearchSheet';

/** The order's source document: a new file, or one from the company's archive. */
export function SourceField({ form, progress }: { form: OrderFormState; progress: number | null }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const [file, media] = useWatch({ control: form.control, name: ['sourceFile', 'sourceMedia'] });
  const label = t('orders.fields.source');

  const applyDocument = (document: AttachmentResponse) => {
    const { payee, amount, isConfidential } = form.getValues();
    sheet.close();
    fillValues(form, {
      sourceMedia: document,
      payee: payee || (document.counterparty ?? ''),
      amount: amount || formatAmountInput(document.amountKopecks),
      isConfidential: isConfidential || document.isConfidential,
    });
  };

  return (
    <View>
      {media ? (
        <FieldFrame label={label}>
          <Row
            leading={<MediaThumbnail media={media} />}
            title={media.fileName}
            subtitle={describeFile(media)}
            trailing={
              <IconButton
                icon="close"
                label={t('files.remove')}
                onPress={() => fillValues(form, { sourceMedia: null })}
              />
            }
          />
        </FieldFrame>
      ) : (
        <FileField form={form} name="sourceFile" label={label} progress={progress} />
      )}
      {!file && !media && (
        <Button variant="plain" icon="archive" label={t('orders.form.fromArchive')} onPress={sheet.open} />
      )}
      <SearchSheet
        sheet={sheet}
        title={label}
        placeholder={t('orders.form.searchDocuments')}
        renderResults={(searchQuery) => <DocumentResults searchQuery={searchQuery} onSelect={applyDocument} />}
      />
    </View>
  );
}

function DocumentResults(props: { searchQuery: string; onSelect: (document: AttachmentResponse) => void }) {
  const { searchQuery, onSelect } = props;
  const { t } = useTranslation();
  return (
    <SearchResults
      query={useAttachments(useCurrentCompany().id, { query: searchQuery || undefined })}
      emptyText={t(searchQuery ? 'common.noResults' : 'orders.form.noDocuments')}
      renderItem={(document) => (
        <Row
          key={document.id}
          leading={<MediaThumbnail media={document} />}
          title={document.fileName}
          subtitle={joinParts(
            formatDate(document.documentDate),
            document.counterparty,
            document.amountKopecks !== null && formatMoney(document.amountKopecks),
          )}
          onPress={() => onSelect(document)}
        />
      )}
    />
  );
}
