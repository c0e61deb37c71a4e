import { useTranslation } from 'react-i18next';

import { DeadlineRow } from '@/components/agenda/DeadlineRow';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { formatMonth } from '@/i18n/format';
import { useTaxCalendar } from '@/state/agenda';
import { useCurrentCompany } from '@/state/companies';
import { Banner } from '@/ui/Banner';
import { CardList } from '@/ui/CardList';
import { ScreenNotice } from '@/ui/ScreenNotice';

export default function TaxCalendarScreen() {
  const { t } = useTranslation();
  const { id, name, state, taxRegime } = useCurrentCompany();
  const query = useTaxCalendar(id);
  const header = (
    <>
      <Banner text={t('agenda.calendar.hint')} />
      {taxRegime === null && <Banner tone="warning" text={t('agenda.calendar.noRegime')} />}
      {taxRegime === 'patent' && <Banner tone="warning" text={t('agenda.calendar.patent')} />}
    </>
  );

  return (
    <Screen title={t('agenda.calendar.title')} subtitle={name}>
      {state === 'active' ? (
        <QueryView query={query}>
          {({ deadlines }) => (
            <CardList
              items={deadlines}
              header={header}
              getSectionTitle={(deadline) => formatMonth(deadline.dueDate)}
              renderItem={(deadline) => <DeadlineRow deadline={deadline} />}
              onRefresh={query.refetch}
            />
          )}
        </QueryView>
      ) : (
        <ScreenNotice
          icon="calendar"
          title={t('agenda.calendar.inactive')}
          hint={t(`common.errors.company_${state}`)}
        />
      )}
    </Screen>
  );
}
