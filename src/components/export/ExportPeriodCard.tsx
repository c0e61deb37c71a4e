import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '@/domain/dates';
import { getCalendarPeriod, type Period } from '@/domain/periods';
import { Banner } from '@/ui/Banner';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import { DateField } from '@/ui/form/DateField';
import { FieldPair } from '@/ui/form/FieldPair';

const PRESETS = [
  { name: 'lastMonth', unit: 'month', offset: -1 },
  { name: 'lastQuarter', unit: 'quarter', offset: -1 },
  { name: 'lastYear', unit: 'year', offset: -1 },
  { name: 'thisYear', unit: 'year', offset: 0 },
] as const;

interface ExportPeriodCardProps {
  form: UseFormReturn<Period>;
  period: Period;
  today: CalendarDate;
}

export function ExportPeriodCard({ form, period, today }: ExportPeriodCardProps) {
  const { t } = useTranslation();
  return (
    <Card title={t('documents.period.title')}>
      <ChipGroup role="radiogroup">
        {PRESETS.map(({ name, unit, offset }) => {
          const preset = getCalendarPeriod(today, unit, offset);
          return (
            <Chip
              key={name}
              role="radio"
              label={t(`archiveExport.presets.${name}`)}
              isSelected={preset.dateFrom === period.dateFrom && preset.dateTo === period.dateTo}
              onPress={() => form.reset(preset)}
            />
          );
        })}
      </ChipGroup>
      <FieldPair>
        <DateField form={form} name="dateFrom" label={t('documents.period.from')} />
        <DateField form={form} name="dateTo" label={t('documents.period.to')} />
      </FieldPair>
      {period.dateFrom > period.dateTo && <Banner tone="error" text={t('documents.period.reversed')} />}
    </Card>
  );
}
