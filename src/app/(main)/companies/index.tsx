import { Redirect, router } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { CompanyRow } from '@/components/company/CompanyRow';
import { ProfileButton } from '@/components/profile/ProfileButton';
import { useCompanies } from '@/state/companies';
import { useProfile } from '@/state/profile';
import { ActionBar } from '@/ui/ActionBar';
import { Button } from '@/ui/Button';

export default function CompanyPickerScreen() {
  const { t } = useTranslation();
  const { staff, displayName } = useProfile();
  const companiesQuery = useCompanies();
  const hasHistory = useNavigationState((state) => state.index > 0);

  if (staff) return <Redirect href="/" />;
  return (
    <Screen
      isLarge={!hasHistory}
      hasBack={hasHistory}
      title={t('company.picker.title')}
      subtitle={displayName}
      actions={<ProfileButton />}
    >
      <PagedList
        query={companiesQuery}
        renderItem={(company) => <CompanyRow company={company} />}
        empty={{ icon: 'company', title: t('company.picker.emptyTitle'), hint: t('company.picker.emptyHint') }}
      />
      <ActionBar>
        <Button
          variant="secondary"
          icon="add"
          label={t('company.picker.add')}
          onPress={() => router.push('/onboarding?additional=true')}
        />
      </ActionBar>
    </Screen>
  );
}
