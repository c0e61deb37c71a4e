import { useEffect } from 'react';
import { type FieldPath, useController, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CalendarDate } from '@/domain/dates';
import { ErrorText } from '@/ui/ErrorText';
import { DateField } from '@/ui/form/DateField';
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

  useEffect(() => {
    if (startDate && endDate) void trigger(endName);
  }, [trigger, endName, startDate, endDate]);

  return (
    <View style={styles.range}>
      <View style={styles.fields}>
        <View style={styles.field}>
          <DateField form={form} name={startName} label={t('bot.fields.startDate')} />
        </View>
        <View style={styles.field}>
          <DateField
            form={form}
            name={endName}
            label={t('bot.fields.endDate')}
            minDate={startDate || undefined}
            isErrorHidden
          />
        </View>
      </View>
      {error && <ErrorText>{error.message}</ErrorText>}
    </View>
  );
}

const styles = StyleSheet.create({
  range: { gap: spacing.xs },
  fields: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.lg },
  // A narrower box would wrap the date, so on a small phone each field takes its own line.
  field: { flexGrow: 1, flexBasis: 150 },
});
