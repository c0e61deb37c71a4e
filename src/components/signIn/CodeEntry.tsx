import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isConnectionError } from '@/domain/errors';
import { CODE_LENGTH, formatIdentifier } from '@/domain/identifiers';
import { formatWaitTime, getRetryTime } from '@/domain/waitTime';
import { getErrorText } from '@/i18n/errors';
import { sendCode, type SentCode } from '@/state/authentication';
import { useCountdown } from '@/state/useCountdown';
import { Button } from '@/ui/Button';
import { playErrorHaptic } from '@/ui/feedback';
import { Spinner } from '@/ui/Spinner';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

import { CodeInput } from './CodeInput';

interface CodeEntryProps {
  sentCode: SentCode;
  /** Called as soon as the code is complete. A rejection is shown under the cells. */
  onVerify: (code: string) => Promise<unknown>;
}

export function CodeEntry({ sentCode, onVerify }: CodeEntryProps) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [errorText, setErrorText] = useState('');
  const [resendAt, setResendAt] = useState(sentCode.resendAt);
  const [isPending, setIsPending] = useState(false);
  // SMS autofill can deliver the code twice before the next render.
  const isRunning = useRef(false);
  const waitSeconds = useCountdown(resendAt);

  const handleError = (error: unknown) => {
    playErrorHaptic();
    setErrorText(getErrorText(error));
    setResendAt((current) => getRetryTime(error, Date.now()) ?? current);
    if (!isConnectionError(error)) setCode('');
  };
  const runRequest = (request: Promise<unknown>) => {
    isRunning.current = true;
    setIsPending(true);
    void request.catch(handleError).finally(() => {
      isRunning.current = false;
      setIsPending(false);
    });
  };
  const changeCode = (newCode: string) => {
    if (isRunning.current) return;
    setCode(newCode);
    setErrorText('');
    if (newCode.length === CODE_LENGTH) runRequest(onVerify(newCode));
  };
  const resendCode = () => {
    changeCode('');
    runRequest(sendCode(sentCode.identifier).then((newCode) => setResendAt(newCode.resendAt)));
  };

  return (
    <>
      <View style={styles.texts}>
        <Text role="heading" variant="tabTitle">
          {t('signIn.codeTitle')}
        </Text>
        <Text variant="message" color="textSecondary">
          {t('signIn.sentTo')} <Text variant="row">{formatIdentifier(sentCode.identifier)}</Text>.{'\n'}
          {t('signIn.lifetime')}
        </Text>
      </View>
      <CodeInput value={code} hasError={errorText !== ''} onChange={changeCode} />
      {errorText !== '' && (
        <Text role="alert" color="error">
          {errorText}
        </Text>
      )}
      {errorText !== '' && code !== '' && <Button label={t('common.retry')} onPress={() => changeCode(code)} />}
      {waitSeconds > 0 ? (
        <Text color="textSecondary">{t('signIn.resendIn', { time: formatWaitTime(waitSeconds) })}</Text>
      ) : (
        <Button variant="secondary" label={t('signIn.resend')} disabled={isPending} onPress={resendCode} />
      )}
      {isPending && <Spinner aria-label={t('common.loading')} />}
    </>
  );
}

const styles = StyleSheet.create({ texts: { gap: spacing.xs } });
