import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { useProfile, useUpdateProfile } from '@/state/profile';
import { Card } from '@/ui/Card';
import { buildTextSchema } from '@/ui/form/schemas';
import { TextField } from '@/ui/form/TextField';
import { spacing } from '@/ui/theme';

import { FormScreen } from '../common/FormScreen';
import type { ScreenProps } from '../common/Screen';
import { UserAvatar } from '../common/UserAvatar';

const schema = z.object({ displayName: buildTextSchema() });

interface NameFormProps extends ScreenProps {
  submitLabel: string;
  onSaved: () => void;
}

export function NameForm({ onSaved, ...screenProps }: NameFormProps) {
  const { t } = useTranslation();
  const profile = useProfile();
  const { mutateAsync: updateProfile } = useUpdateProfile();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { displayName: profile.displayName } });
  const typedName = useWatch({ control: form.control, name: 'displayName' });
  return (
    <FormScreen {...screenProps} form={form} onSubmit={(values) => updateProfile(values).then(onSaved)}>
      <Card>
        <View style={styles.avatar}>
          <UserAvatar user={{ ...profile, displayName: typedName }} role={profile.staffRole} tone="info" size={88} />
        </View>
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

const styles = StyleSheet.create({ avatar: { alignItems: 'center', paddingTop: spacing.sm } });
