import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { type FieldValues, type UseFormReturn, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { AppError } from '@/domain/errors';
import { getChatPath } from '@/domain/paths';
import type { BotJobPreview, BotJobType } from '@/generated';
import { getErrorText } from '@/i18n/errors';
import { useCurrentCompany } from '@/state/companies';
import { type BotJobRequest, useBotJobPreview, useSubmitBotJob } from '@/state/payroll/botJobs';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { playTapHaptic } from '@/ui/feedback';
import { Spinner } from '@/ui/Spinner';

import { FormScreen } from '../common/FormScreen';
import { MissingDataCard } from './MissingDataCard';
import { PreviewCards } from './PreviewCards';

const REFUSAL_STATUSES = [409, 422];

interface BotJobFormProps<Values extends FieldValues> {
  type: BotJobType;
  form: UseFormReturn<Values, unknown, BotJobRequest>;
  schema: z.ZodType<BotJobRequest>;
  /** Renders the fields. */
  children: (preview: BotJobPreview | undefined) => ReactNode;
}

/** The frame of a bot form: its fields, the server's preview of valid values, and submission. */
export function BotJobForm<Values extends FieldValues>({ type, form, schema, children }: BotJobFormProps<Values>) {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const submission = useSubmitBotJob();
  const { errors } = useFormState({ control: form.control });
  const request = schema.safeParse(useWatch({ control: form.control })).data;
  const { data, error, isLoading, refetch } = useBotJobPreview(request, submission.isPending || submission.isSuccess);

  const preview = error ? undefined : data;
  const gaps = preview?.gaps ?? [];
  const isPayOptional = type === 'vacation' || type === 'sick';
  const isRefused = error instanceof AppError && REFUSAL_STATUSES.some((status) => status === error.status);
  const hasFieldError = !request && Object.keys(errors).length > 0;

  const submitJob = async (jobRequest: BotJobRequest) => {
    await submission.mutateAsync(jobRequest);
    playTapHaptic();
    router.dismissTo(getChatPath(company.id));
  };

  return (
    <FormScreen
      title={t(`bot.types.${type}.title`)}
      subtitle={company.name}
      form={form}
      onSubmit={submitJob}
      submitLabel={t('bot.submit')}
      isSubmitDisabled={hasFieldError || isRefused || (gaps.length > 0 && !isPayOptional)}
    >
      <Card>{children(preview)}</Card>
      {isLoading && (
        <Card>
          <Spinner aria-label={t('bot.preview.calculating')} />
        </Card>
      )}
      {error && <Banner tone="error" text={getErrorText(error)} />}
      {error && !isRefused && <Button variant="plain" label={t('common.retry')} onPress={() => void refetch()} />}
      {preview && <PreviewCards type={type} preview={preview} />}
      {request && gaps.length > 0 && <MissingDataCard request={request} gaps={gaps} isOptional={isPayOptional} />}
      {!error && <Banner text={t(`bot.types.${type}.hint`)} />}
    </FormScreen>
  );
}
