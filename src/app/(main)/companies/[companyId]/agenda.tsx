import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MonthSection, ReturnedSection } from '@/components/agenda/DocumentSections';
import { OrderSection } from '@/components/agenda/OrderSection';
import { TaskSection } from '@/components/agenda/TaskSection';
import { TeamWorkSection } from '@/components/agenda/TeamWorkSection';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { hasPermission } from '@/domain/permissions';
import { useAgenda } from '@/state/agenda';
import { useCurrentCompany } from '@/state/companies';
import { RowCard } from '@/ui/Card';
import { IconBox } from '@/ui/IconBox';
import { Row } from '@/ui/Row';
import { ScrollContent } from '@/ui/ScrollContent';

export default function AgendaScreen() {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const query = useAgenda(company.id);
  const audience = hasPermission(company, 'team') ? 'team' : 'client';
  const openScreen = (name: string) => router.push(`/companies/${company.id}/${name}`);

  return (
    <Screen title={t(`agenda.${audience}.title`)} subtitle={company.name}>
      <QueryView query={query}>
        {(agenda) => (
          <ScrollContent onRefresh={query.refetch}>
            {agenda.documentCount + agenda.orderCount === 0 && (
              <RowCard>
                <Row
                  leading={<IconBox icon="approvals" tone="success" size={56} />}
                  title={t(`agenda.${audience}.doneTitle`)}
                  subtitle={t(`agenda.${audience}.doneHint`)}
                />
              </RowCard>
            )}
            {agenda.months.map((month) => (
              <MonthSection key={month.month} month={month} />
            ))}
            <ReturnedSection documents={agenda.returnedDocuments} />
            <OrderSection orders={agenda.orders} />
            <TeamWorkSection demands={agenda.demands} deadlines={agenda.deadlines} />
            <TaskSection />
            <RowCard>
              {hasPermission(company, 'confidential') && (
                <Row
                  icon="calendar"
                  title={t('agenda.calendar.title')}
                  hasChevron
                  onPress={() => openScreen('calendar')}
                />
              )}
              <Row
                icon="documents"
                title={t('requests.list.title')}
                hasChevron
                onPress={() => openScreen('requests')}
              />
            </RowCard>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
