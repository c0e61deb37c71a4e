import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormScreen } from '@/components/common/FormScreen';
import { PermissionGate } from '@/components/common/PermissionGate';
import { goBack } from '@/components/common/Screen';
import { IdentifierField } from '@/components/signIn/IdentifierField';
import { CLIENT_ROLES } from '@/domain/memberships';
import { useCurrentCompany } from '@/state/companies';
import { useCreateMembership } from '@/state/memberships';
import { Card } from '@/ui/Card';
import { ChoiceField } from '@/ui/form/ChoiceField';
import { buildTextSchema } from '@/ui/form/schemas';

const schema = z.object({ identifier: buildTextSchema(), role: z.enum(CLIENT_ROLES) });

export default function InviteUserScreen() {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const { mutateAsync: createMembership } = useCreateMembership(company.id);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { identifier: '', role: 'employee' as z.input<typeof schema>['role'] },
  });
  const role = useWatch({ control: form.control, name: 'role' });

  return (
    <PermissionGate permission="owner">
      <FormScreen
        title={t('members.users.invite')}
        subtitle={company.name}
        form={form}
        submitLabel={t('members.users.submit')}
        onSubmit={(invitation) => createMembership(invitation).then(goBack)}
      >
        <Card>
          <IdentifierField form={form} name="identifier" hint={t('members.signInHint')} autoComplete="off" />
          <ChoiceField
            form={form}
            name="role"
            label={t('members.role')}
            hint={t(`members.duties.${role}`)}
            options={CLIENT_ROLES.map((value) => ({ value, label: t(`members.roles.${value}`) }))}
          />
        </Card>
      </FormScreen>
    </PermissionGate>
  );
}
