import { useEffect } from 'react';
import { type FieldPath, useController, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CalendarDate } from '@/domain/dates';
import { ErrorText } from '@/ui/ErrorText';
import { DateField } from '@/ui/form/DateField';
import { FieldPair } from '@/ui/form/FieldPair';
import { spacing } from '@/ui/theme';

type DateRange = Record<'startDate' | 'endDate', CalendarDate>;

/** The first and the last day side by side. The range is validated as soon as both are chosen. */
export function DateRangeFields<Values extends DateRange, Output>({
  form,
}: {
  form: UseFormReturn<Values, unknown, Output>;
}) {
  const { t } = useTranslation();
  const { control, trigger } = form;
  const startName = 'startDate' as FieldPath<Values>;
  const endName = 'endDate' as FieldPath<Values>;
  const startDate: CalendarDate = useWatch({ control, name: startName });
  const {
    field: { value: endDate },
    fieldState: { error },
  } = useController({ control, name: endName });
  // The text of a range error needs the width of both fields.
  const isRangeError = Boolean(error && endDate);

  useEffect(() => {
    if (startDate && endDate) void trigger(endName);
  }, [trigger, endName, startDate, endDate]);

  return (
    <View style={{ gap: spacing.xs }}>
      <FieldPair>
        <DateField form={form} name={startName} label={t('bot.fields.startDate')} />
        <DateField
          form={form}
          name={endName}
          label={t('bot.fields.endDate')}
          minDate={startDate || undefined}
          isErrorHidden={isRangeError}
        />
      </FieldPair>
      {isRangeError && <ErrorText>{error?.message}</ErrorText>}
    </View>
  );
}
