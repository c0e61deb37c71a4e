import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppStack } from '@/components/common/Navigators';
import { ErrorNotice } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { isAccessError } from '@/domain/errors';
import { CompanyContext, useCompany } from '@/state/companies';
import { useRememberCompany } from '@/state/lastCompany';
import { ActionBar } from '@/ui/ActionBar';
import { Button } from '@/ui/Button';
import { ListSkeleton } from '@/ui/ScreenSkeletons';

export default function CompanyLayout() {
  const { t } = useTranslation();
  const { companyId } = useLocalSearchParams<{ companyId: string }>();
  const { data: company, error, refetch } = useCompany(companyId);
  useRememberCompany(companyId);

  if (company && !isAccessError(error)) {
    return (
      <CompanyContext key={company.id} value={company}>
        <AppStack />
      </CompanyContext>
    );
  }
  return (
    <Screen title={t('common.appName')}>
      {error ? <ErrorNotice error={error} onRetry={() => void refetch()} /> : <ListSkeleton />}
      {isAccessError(error) && (
        <ActionBar>
          <Button label={t('common.goHome')} onPress={() => router.replace('/')} />
        </ActionBar>
      )}
    </Screen>
  );
}
