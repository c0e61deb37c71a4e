import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { DemandActions } from '@/components/demands/DemandActions';
import { DemandDetails } from '@/components/demands/DemandDetails';
import { hasPermission } from '@/domain/permissions';
import { useCurrentCompany } from '@/state/companies';
import { useDemand } from '@/state/demands';
import { DetailsSkeleton } from '@/ui/ScreenSkeletons';
import { ScrollContent } from '@/ui/ScrollContent';

export default function DemandScreen() {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const { demandId } = useLocalSearchParams<{ demandId: string }>();
  const demandQuery = useDemand(company.id, demandId);
  const isTeam = hasPermission(company, 'team');
  return (
    <Screen title={t('demands.title')} subtitle={company.name}>
      <QueryView query={demandQuery} skeleton={<DetailsSkeleton />}>
        {(demand) => (
          <>
            <ScrollContent onRefresh={demandQuery.refetch}>
              <DemandDetails demand={demand} isTeam={isTeam} />
            </ScrollContent>
            {isTeam && <DemandActions demand={demand} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
