import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/adapters';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { playErrorHaptic } from '@/ui/feedback';
import { SubmitButton, useSubmit } from '@/ui/form/SubmitButton';
import { TextField } from '@/ui/form/TextField';
import { ScrollContent } from '@/ui/ScrollContent';
import { spacing } from '@/ui/theme';

/** The pages of a local PDF with a page counter, or the prompt for its password. */
export function PdfDocument({ uri, onError }: { uri: string; onError: () => void }) {
  const { t } = useTranslation();
  const { PdfView } = useAdapters();
  const [password, setPassword] = useState<string>();
  const [isLocked, setIsLocked] = useState(false);
  const [position, setPosition] = useState({ pageNumber: 1, pageCount: 1 });
  const form = useForm({ defaultValues: { password: '' } });

  const tryPassword = (values: { password: string }) => {
    setPassword(values.password);
    setIsLocked(false);
    return Promise.resolve();
  };
  const submitPassword = useSubmit({ form, onSubmit: tryPassword });
  const askForPassword = () => {
    setIsLocked(true);
    if (password === undefined) return;
    playErrorHaptic();
    form.setError('password', { message: t('files.password.wrong') });
  };

  if (isLocked) {
    return (
      <ScrollContent>
        <Card title={t('files.password.title')}>
          <TextField
            form={form}
            name="password"
            label={t('files.password.label')}
            hint={t('files.password.hint')}
            secureTextEntry
            autoCapitalize="none"
            enterKeyHint="go"
            onSubmitEditing={submitPassword}
          />
          <SubmitButton form={form} onSubmit={tryPassword} label={t('files.password.open')} />
        </Card>
      </ScrollContent>
    );
  }
  return (
    <View style={styles.document}>
      <PdfView
        uri={uri}
        password={password}
        onPageChange={(pageNumber, pageCount) => setPosition({ pageNumber, pageCount })}
        onPasswordRequired={askForPassword}
        onError={onError}
      />
      {position.pageCount > 1 && (
        <View style={styles.counter}>
          <Badge label={t('files.pagePosition', position)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  document: { flex: 1 },
  counter: { position: 'absolute', top: spacing.md, left: spacing.md, pointerEvents: 'none' },
});
