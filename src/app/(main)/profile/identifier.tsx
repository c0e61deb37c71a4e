import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { goBack, Screen } from '@/components/common/Screen';
import { CodeEntry } from '@/components/signIn/CodeEntry';
import { CodeRequestForm } from '@/components/signIn/CodeRequestForm';
import { KEYBOARD_OFFSET } from '@/components/signIn/keyboardOffset';
import { formatIdentifier } from '@/domain/identifiers';
import type { SentCode } from '@/state/authentication';
import { useConfirmIdentifier, useProfile } from '@/state/profile';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

export default function IdentifierScreen() {
  const { t } = useTranslation();
  const kind = useLocalSearchParams<{ kind?: string }>().kind === 'email' ? 'email' : 'phone';
  const currentIdentifier = useProfile()[kind];
  const { mutateAsync: confirmIdentifier } = useConfirmIdentifier();
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const hint = currentIdentifier
    ? t('profile.replaceIdentifierHint', { identifier: formatIdentifier(currentIdentifier) })
    : t('profile.addIdentifierHint');

  return (
    <Screen title={t(`signIn.kinds.${kind}`)} offlineText={t('common.offlineForm')}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ padding: spacing.md }}
      >
        {sentCode ? (
          <Card>
            <CodeEntry
              sentCode={sentCode}
              onVerify={(code) => confirmIdentifier({ identifier: sentCode.identifier, code }).then(goBack)}
            />
          </Card>
        ) : (
          <Card>
            <Text color="textSecondary">{hint}</Text>
            <CodeRequestForm kind={kind} onSent={setSentCode} />
          </Card>
        )}
      </KeyboardAwareScrollView>
    </Screen>
  );
}
