import { zodResolver } from '@hookform/resolvers/zod';
import type { PropsWithChildren } from 'react';
import { type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormScreen } from '@/components/common/FormScreen';
import { goBack } from '@/components/common/Screen';
import type { IntegrationSystem } from '@/generated';
import { i18n } from '@/i18n';
import { useCurrentCompany } from '@/state/companies';
import { type ConnectionRequest, useConnectIntegration } from '@/state/integrations';
import { Banner } from '@/ui/Banner';
import { Card } from '@/ui/Card';
import { buildTextSchema } from '@/ui/form/schemas';
import { TextField } from '@/ui/form/TextField';
import { IconBox } from '@/ui/IconBox';
import { Text } from '@/ui/Text';

import { SYSTEM_STYLES } from './systems';

const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' } as const;

const warehouseSchema = z.object({
  system: z.literal('warehouse_a'),
  token: buildTextSchema().regex(/^[!-~]*$/, { error: () => i18n.t('integrations.form.tokenInvalid') }),
});
const erpSchema = z.object({
  system: z.literal('erp_b'),
  infobaseUrl: buildTextSchema(),
  login: buildTextSchema().regex(/^[^:]*$/, { error: () => i18n.t('integrations.form.loginInvalid') }),
  password: z.string(),
});

export function WarehouseForm() {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(warehouseSchema),
    defaultValues: { system: 'warehouse_a' as const, token: '' },
  });
  return (
    <ConnectionScreen system="warehouse_a" form={form}>
      <TextField {...VERBATIM_INPUT} form={form} name="token" label={t('integrations.form.token')} secureTextEntry />
    </ConnectionScreen>
  );
}

export function ErpForm() {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(erpSchema),
    defaultValues: { system: 'erp_b' as const, infobaseUrl: '', login: '', password: '' },
  });
  return (
    <ConnectionScreen system="erp_b" form={form}>
      <TextField
        {...VERBATIM_INPUT}
        form={form}
        name="infobaseUrl"
        nextName="login"
        label={t('integrations.form.infobaseUrl')}
        hint={t('integrations.form.infobaseUrlHint')}
        inputMode="url"
      />
      <TextField
        {...VERBATIM_INPUT}
        form={form}
        name="login"
        nextName="password"
        label={t('integrations.form.login')}
      />
      <TextField
        {...VERBATIM_INPUT}
        form={form}
        name="password"
        label={t('integrations.form.password')}
        secureTextEntry
      />
    </ConnectionScreen>
  );
}

function ConnectionScreen<Values extends FieldValues, Output extends ConnectionRequest>({
  system,
  form,
  children,
}: PropsWithChildren<{ system: IntegrationSystem; form: UseFormReturn<Values, unknown, Output> }>) {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const { mutateAsync: connectIntegration } = useConnectIntegration(company.id);
  return (
    <FormScreen
      title={t('integrations.connectSystem', { name: t(`integrations.systems.${system}`) })}
      subtitle={company.name}
      form={form}
      submitLabel={t('integrations.form.submit')}
      onSubmit={async (values) => {
        await connectIntegration(values);
        goBack();
      }}
    >
      <Card>
        <IconBox {...SYSTEM_STYLES[system]} size={56} />
        <Text>{t(`integrations.form.instructions.${system}`, { inn: company.inn })}</Text>
        {children}
      </Card>
      <Banner icon="confidential" text={t('integrations.form.security')} />
    </FormScreen>
  );
}
