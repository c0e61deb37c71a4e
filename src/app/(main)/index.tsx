import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { getStartPath } from '@/domain/paths';
import { useCompanies } from '@/state/companies';
import { useLastCompanyId } from '@/state/lastCompany';
import { useProfile } from '@/state/profile';

export default function StartScreen() {
  const { t } = useTranslation();
  const { staff, displayName } = useProfile();
  const companiesQuery = useCompanies();
  const { data: lastCompanyId = null, isPending } = useLastCompanyId();

  if (staff) return <Redirect href="/staff/clients" />;
  // An invited user skips onboarding, which asks for the name.
  if (!displayName && companiesQuery.data?.length) return <Redirect href="/welcome" />;
  return (
    <Screen isLarge hasBack={false} title={t('common.appName')}>
      <QueryView query={companiesQuery}>
        {(companies) => !isPending && <Redirect href={getStartPath(companies, lastCompanyId)} />}
      </QueryView>
    </Screen>
  );
}
