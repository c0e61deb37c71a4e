import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { DOC_TYPES, listDocTypeOptions } from '@/components/archive/docTypes';
import { DiscardGuard } from '@/components/common/DiscardGuard';
import type { AttachmentResponse, AttachmentUpdate } from '@/generated';
import { formatAmountInput } from '@/i18n/format';
import { useIsOnline } from '@/net/connectivity';
import { useUpdateAttachment } from '@/state/documents';
import { ActionBar } from '@/ui/ActionBar';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { ChipRow } from '@/ui/Chip';
import { RadioChips } from '@/ui/ChipGroup';
import { showSuccess } from '@/ui/feedback';
import { DateField } from '@/ui/form/DateField';
import { FieldPair } from '@/ui/form/FieldPair';
import { buildOptionalTextSchema, convertEmptyToNull, dateSchema, optionalAmountSchema } from '@/ui/form/schemas';
import { useSubmit } from '@/ui/form/SubmitButton';
import { TextField } from '@/ui/form/TextField';
import { spacing, useColors } from '@/ui/theme';
import { useSheet } from '@/ui/useSheet';

import { ReturnSheet } from './ReturnSheet';

const detailsSchema = z.object({
  docType: z.enum(DOC_TYPES).nullable(),
  documentDate: dateSchema,
  counterparty: buildOptionalTextSchema().transform(convertEmptyToNull),
  amountKopecks: optionalAmountSchema.transform((kopecks) => kopecks || null),
});

export function ReviewForm({ attachment, onDone }: { attachment: AttachmentResponse; onDone: () => void }) {
  const { t } = useTranslation();
  const colors = useColors();
  const isOnline = useIsOnline();
  const returnSheet = useSheet();
  const update = useUpdateAttachment(attachment);
  const form = useForm({
    resolver: zodResolver(detailsSchema),
    // A colleague's change reaches the fields that this user has not edited.
    values: toFormValues(attachment),
    resetOptions: { keepDirtyValues: true, keepDirty: true, keepErrors: true },
  });
  const { field: docType } = useController({ control: form.control, name: 'docType' });
  const { errors, dirtyFields, isSubmitting } = useFormState({ control: form.control });
  const isAccepted = attachment.reviewState === 'accepted';
  const isSaving = update.isPending || update.isSuccess;

  const saveReview = (review: AttachmentUpdate) =>
    update.mutateAsync({
      ...detailsSchema.parse(form.getValues()),
      ...review,
      expectedReviewState: attachment.reviewState,
    });
  const acceptDocument = useSubmit({
    form,
    onSubmit: async () => {
      await saveReview({ reviewState: 'accepted' });
      showSuccess(t(isAccepted ? 'documents.review.saved' : 'documents.review.accepted'));
      onDone();
    },
  });
  const returnDocument = async (returnReason: string) => {
    await saveReview({ reviewState: 'returned', returnReason });
    showSuccess(t('documents.review.returned'));
    returnSheet.closeThen(onDone);
  };

  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={[styles.panel, { backgroundColor: colors.surface, borderColor: colors.divider }]}
        contentContainerStyle={styles.fields}
      >
        <View role="radiogroup" aria-label={t('documents.fields.docType')}>
          <ChipRow>
            <RadioChips options={listDocTypeOptions()} value={docType.value} onChange={docType.onChange} />
          </ChipRow>
        </View>
        <TextField
          form={form}
          name="counterparty"
          nextName="amountKopecks"
          label={t('documents.fields.counterparty')}
        />
        <FieldPair minFieldWidth={136}>
          <TextField form={form} name="amountKopecks" inputMode="decimal" label={t('documents.fields.amount')} />
          <DateField form={form} name="documentDate" label={t('documents.fields.documentDate')} />
        </FieldPair>
      </ScrollView>
      <ActionBar>
        {errors.root?.message ? <Banner tone="error" text={errors.root.message} /> : null}
        <View style={styles.line}>
          <Button
            variant="destructive"
            label={t('documents.review.return')}
            disabled={!isOnline || isSaving}
            onPress={() => void form.handleSubmit(returnSheet.open)()}
            style={styles.half}
          />
          <Button
            icon="check"
            label={t(isAccepted ? 'common.save' : 'documents.review.accept')}
            disabled={!isOnline || isSaving}
            isLoading={isSubmitting}
            onPress={acceptDocument}
            style={styles.half}
          />
        </View>
      </ActionBar>
      <ReturnSheet sheet={returnSheet} onReturn={returnDocument} />
      <DiscardGuard isActive={Object.keys(dirtyFields).length > 0 && !isSaving} />
    </>
  );
}

function toFormValues(attachment: AttachmentResponse): z.input<typeof detailsSchema> {
  return {
    docType: attachment.docType,
    documentDate: attachment.documentDate,
    counterparty: attachment.counterparty ?? '',
    amountKopecks: formatAmountInput(attachment.amountKopecks),
  };
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, borderTopWidth: 1 },
  fields: { gap: spacing.sm, padding: spacing.md },
  line: { flexDirection: 'row', gap: spacing.sm },
  half: { flex: 1 },
});
