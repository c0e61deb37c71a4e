import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { type CalendarDate, getToday } from '@/domain/dates';
import { getCalendarPeriod, getQuarter, type Period, type PeriodUnit } from '@/domain/periods';
import { i18n } from '@/i18n';
import { formatMoment, formatMonth, formatPeriod } from '@/i18n/format';
import { useCurrentCompany } from '@/state/companies';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import { DateField } from '@/ui/form/DateField';
import { dateSchema } from '@/ui/form/schemas';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { Sheet } from '@/ui/Sheet';
import { useSheet } from '@/ui/useSheet';

const PRESETS: [unit: PeriodUnit, offset: number][] = [
  ['month', 0],
  ['month', -1],
  ['month', -2],
  ['quarter', 0],
  ['quarter', -1],
  ['year', 0],
  ['year', -1],
];

const periodSchema = z
  .object({ dateFrom: dateSchema, dateTo: dateSchema })
  .refine(({ dateFrom, dateTo }) => dateFrom <= dateTo, {
    path: ['dateTo'],
    error: () => i18n.t('documents.period.reversed'),
  });

interface PeriodFilterProps {
  value: Period | null;
  onChange: (period: Period | null) => void;
}

/** A chip that opens a sheet of recent months, quarters and years, with fields for any other dates. */
export function PeriodFilter({ value, onChange }: PeriodFilterProps) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const options = listOptions(getToday(useCurrentCompany().timeZone));
  const selected = options.find(
    ({ period }) => period?.dateFrom === value?.dateFrom && period?.dateTo === value?.dateTo,
  );
  const customLabel = value ? formatPeriod(value) : '';
  const selectPeriod = (period: Period | null) => {
    sheet.close();
    onChange(period);
  };

  return (
    <>
      <Chip
        label={selected?.label ?? customLabel}
        isSelected={value !== null}
        trailingIcon="expand"
        onPress={sheet.open}
      />
      <Sheet sheet={sheet} title={t('documents.period.title')}>
        <ChipGroup role="radiogroup">
          {options.map((option) => (
            <Chip
              key={option.label}
              role="radio"
              label={option.label}
              isSelected={option === selected}
              onPress={() => selectPeriod(option.period)}
            />
          ))}
        </ChipGroup>
        <CustomPeriodForm value={value} onChange={selectPeriod} />
      </Sheet>
    </>
  );
}

function CustomPeriodForm({ value, onChange }: PeriodFilterProps) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(periodSchema), defaultValues: value ?? { dateFrom: '', dateTo: '' } });
  return (
    <>
      <DateField form={form} name="dateFrom" label={t('documents.period.from')} />
      <DateField form={form} name="dateTo" label={t('documents.period.to')} />
      <SubmitButton
        form={form}
        label={t('documents.period.apply')}
        onSubmit={(period) => Promise.resolve(onChange(period))}
      />
    </>
  );
}

function listOptions(today: CalendarDate): { label: string; period: Period | null }[] {
  const presets = PRESETS.map(([unit, offset]) => {
    const period = getCalendarPeriod(today, unit, offset);
    return { label: formatCalendarPeriod(unit, period.dateFrom), period };
  });
  return [{ label: i18n.t('documents.period.any'), period: null }, ...presets];
}

function formatCalendarPeriod(unit: PeriodUnit, firstDate: CalendarDate): string {
  if (unit === 'month') return formatMonth(firstDate);
  return i18n.t(`documents.period.${unit}`, { quarter: getQuarter(firstDate), year: formatMoment(firstDate, 'YYYY') });
}
