import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { formatWaitTime, getRetryTime } from '@/domain/waitTime';
import { getErrorText } from '@/i18n/errors';
import { sendCode, type SentCode } from '@/state/authentication';
import { useCountdown } from '@/state/useCountdown';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { playErrorHaptic } from '@/ui/feedback';
import { buildTextSchema } from '@/ui/form/schemas';
import { useSubmit } from '@/ui/form/SubmitButton';

import { IdentifierField, type IdentifierKind } from './IdentifierField';

const schema = z.object({ identifier: buildTextSchema() });

interface CodeRequestFormProps {
  kind?: IdentifierKind;
  onSent: (sentCode: SentCode) => void;
}

export function CodeRequestForm({ kind, onSent }: CodeRequestFormProps) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { identifier: '' } });
  const typedIdentifier = useWatch({ control: form.control, name: 'identifier' }).trim();
  // A rate limit means that an earlier code was sent, which may still be valid.
  const [earlierCode, setEarlierCode] = useState<SentCode | null>(null);
  const waitSeconds = useCountdown(earlierCode?.identifier === typedIdentifier ? earlierCode.resendAt : 0);

  const submitForm = useSubmit({
    form,
    onSubmit: ({ identifier }) =>
      sendCode(identifier).then(onSent, (error) => {
        playErrorHaptic();
        const resendAt = getRetryTime(error, Date.now());
        if (resendAt) setEarlierCode({ identifier, resendAt });
        else form.setError('identifier', { message: getErrorText(error) });
      }),
  });

  return (
    <>
      <IdentifierField form={form} name="identifier" kind={kind} enterKeyHint="send" onSubmitEditing={submitForm} />
      {earlierCode && waitSeconds > 0 ? (
        <>
          <Banner tone="warning" icon="clock" text={t('signIn.wait', { time: formatWaitTime(waitSeconds) })} />
          <Button variant="secondary" label={t('signIn.haveCode')} onPress={() => onSent(earlierCode)} />
        </>
      ) : (
        <Button label={t('signIn.getCode')} isLoading={form.formState.isSubmitting} onPress={submitForm} />
      )}
    </>
  );
}
