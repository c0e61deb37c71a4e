import { zodResolver } from '@hookform/resolvers/zod';
import { Redirect } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormScreen } from '@/components/common/FormScreen';
import { goBack } from '@/components/common/Screen';
import { IdentifierField } from '@/components/signIn/IdentifierField';
import { TEAM_ROLES } from '@/domain/memberships';
import { useProfile } from '@/state/profile';
import { useCreateStaff } from '@/state/staffMembers';
import { Card } from '@/ui/Card';
import { ChoiceField } from '@/ui/form/ChoiceField';
import { buildTextSchema, choiceSchema } from '@/ui/form/schemas';
import { TextField } from '@/ui/form/TextField';

const schema = z.object({
  displayName: buildTextSchema(),
  identifier: buildTextSchema(),
  staffRole: choiceSchema.pipe(z.enum(TEAM_ROLES)),
});

export default function NewStaffMemberScreen() {
  const { t } = useTranslation();
  const { staffRole } = useProfile();
  const { mutateAsync: createStaff } = useCreateStaff();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { displayName: '', identifier: '', staffRole: '' },
  });

  if (staffRole !== 'manager') return <Redirect href="/staff/members" />;
  return (
    <FormScreen
      title={t('members.staff.newTitle')}
      form={form}
      submitLabel={t('members.staff.submit')}
      onSubmit={(values) => createStaff(values).then(goBack)}
    >
      <Card>
        <TextField
          form={form}
          name="displayName"
          nextName="identifier"
          label={t('members.staff.name')}
          autoCapitalize="words"
        />
        <IdentifierField form={form} name="identifier" hint={t('members.signInHint')} autoComplete="off" />
        <ChoiceField
          form={form}
          name="staffRole"
          label={t('members.role')}
          hint={t('members.staff.roleHint')}
          options={TEAM_ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
        />
      </Card>
    </FormScreen>
  );
}
