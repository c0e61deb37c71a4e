import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '@/components/common/LinkRow';
import { ApplicationForm } from '@/components/company/ApplicationForm';
import { getDeviceTimeZone } from '@/components/company/timeZones';
import { ProfileButton } from '@/components/profile/ProfileButton';
import { useCompanies } from '@/state/companies';
import { useCreateCompany } from '@/state/companyChanges';
import { openCompany } from '@/state/navigation';
import { useProfile } from '@/state/profile';
import { RowCard } from '@/ui/Card';

export default function OnboardingScreen() {
  const { t } = useTranslation();
  const { staff } = useProfile();
  const isFirstCompany = !useLocalSearchParams<{ additional?: string }>().additional;
  const { data: companies = [] } = useCompanies();
  const { mutateAsync: createCompany } = useCreateCompany();

  if (staff) return <Redirect href="/" />;
  return (
    <ApplicationForm
      isLarge={isFirstCompany}
      hasBack={!isFirstCompany}
      title={t(isFirstCompany ? 'company.onboarding.title' : 'company.onboarding.additionalTitle')}
      subtitle={t('company.onboarding.subtitle')}
      actions={isFirstCompany && <ProfileButton />}
      submitLabel={t('company.onboarding.submit')}
      onSubmit={(details) =>
        createCompany({ ...details, timeZone: getDeviceTimeZone() }).then(({ id }) => openCompany(id))
      }
    >
      {isFirstCompany && companies.length > 0 && (
        <RowCard>
          <LinkRow icon="company" title={t('company.onboarding.hasAccess')} href="/companies" />
        </RowCard>
      )}
    </ApplicationForm>
  );
}
