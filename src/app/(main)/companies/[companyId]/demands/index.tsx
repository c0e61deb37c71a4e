import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { DemandCard } from '@/components/demands/DemandCard';
import { getCreatePath } from '@/components/staff/CreateSheet';
import { hasPermission } from '@/domain/permissions';
import { useCurrentCompany } from '@/state/companies';
import { useDemands } from '@/state/demands';
import { HeaderButton } from '@/ui/Header';
import { TextListSkeleton } from '@/ui/ScreenSkeletons';

export default function DemandsScreen() {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const demandsQuery = useDemands(company.id);
  const createAction = hasPermission(company, 'team')
    ? { label: t('demands.newTitle'), onPress: () => router.push(getCreatePath(company.id, 'demands')) }
    : undefined;
  return (
    <Screen
      title={t('demands.listTitle')}
      subtitle={company.name}
      actions={createAction && <HeaderButton icon="add" {...createAction} />}
    >
      <PagedList
        query={demandsQuery}
        skeleton={<TextListSkeleton />}
        renderItem={(demand) => <DemandCard isListRow demand={demand} />}
        getSectionTitle={({ state }) => t(state === 'closed' ? 'demands.closedSection' : 'demands.openSection')}
        empty={{
          icon: 'demand',
          tone: 'success',
          title: t('demands.emptyTitle'),
          hint: t('demands.emptyHint'),
          action: createAction,
        }}
      />
    </Screen>
  );
}
