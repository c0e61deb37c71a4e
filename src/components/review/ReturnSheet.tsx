import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import { buildTextSchema } from '@/ui/form/schemas';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { TextField } from '@/ui/form/TextField';
import { Sheet } from '@/ui/Sheet';
import type { SheetController } from '@/ui/useSheet';

const COMMON_REASONS = ['unreadable', 'unsigned', 'incomplete', 'wrongDetails'] as const;

const returnSchema = z.object({ reason: buildTextSchema() });

interface ReturnSheetProps {
  sheet: SheetController;
  onReturn: (reason: string) => Promise<void>;
}

export function ReturnSheet({ sheet, onReturn }: ReturnSheetProps) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(returnSchema), defaultValues: { reason: '' } });
  const reasons = COMMON_REASONS.map((name) => t(`documents.review.reasons.${name}`));
  return (
    <Sheet sheet={sheet} title={t('documents.review.returnTitle')} subtitle={t('documents.review.returnHint')}>
      <ChipGroup>
        {reasons.map((reason) => (
          <Chip key={reason} label={reason} onPress={() => form.setValue('reason', reason, { shouldValidate: true })} />
        ))}
      </ChipGroup>
      <TextField form={form} name="reason" label={t('documents.review.reason')} />
      <SubmitButton
        form={form}
        label={t('documents.review.confirmReturn')}
        onSubmit={({ reason }) => onReturn(reason)}
      />
    </Sheet>
  );
}
