import { useTranslation } from 'react-i18next';

import { PermissionGate } from '@/components/common/PermissionGate';
import { goBack } from '@/components/common/Screen';
import { ApplicationForm } from '@/components/company/ApplicationForm';
import { useCurrentCompany } from '@/state/companies';
import { useUpdateCompany } from '@/state/companyChanges';

export default function ApplicationScreen() {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const { mutateAsync: updateCompany } = useUpdateCompany(company.id);
  return (
    <PermissionGate permission="owner">
      <ApplicationForm
        title={t('company.pending.correct')}
        company={company}
        submitLabel={t('common.save')}
        onSubmit={(details) => updateCompany(details).then(goBack)}
      />
    </PermissionGate>
  );
}
