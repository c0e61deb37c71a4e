import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useProfile, useUpdateProfile } from '@/state/profile';
import { Card } from '@/ui/Card';
import { buildTextSchema } from '@/ui/form/schemas';
import { TextField } from '@/ui/form/TextField';

import { FormScreen } from '../common/FormScreen';
import type { ScreenProps } from '../common/Screen';

const schema = z.object({ displayName: buildTextSchema() });

interface NameFormProps extends ScreenProps {
  submitLabel: string;
  onSaved: () => void;
}

export function NameForm({ onSaved, ...screenProps }: NameFormProps) {
  const { t } = useTranslation();
  const { displayName } = useProfile();
  const { mutateAsync: updateProfile } = useUpdateProfile();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { displayName } });
  return (
    <FormScreen {...screenProps} form={form} onSubmit={(values) => updateProfile(values).then(onSaved)}>
      <Card>
        <TextField
          form={form}
          name="displayName"
          label={t('profile.yourName')}
          hint={t('profile.nameHint')}
          autoFocus
          autoCapitalize="words"
          autoComplete="name"
        />
      </Card>
    </FormScreen>
  );
}
