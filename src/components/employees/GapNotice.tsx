import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getEmployeePath } from '@/domain/paths';
import type { GapKind, PayrollGap } from '@/generated';
import { describeGap } from '@/i18n/payrollFormat';
import { useCurrentCompany } from '@/state/companies';
import { Banner } from '@/ui/Banner';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';

/** The employee's screen on which each kind of missing data is entered. */
const ENTRY_SCREENS: Record<GapKind, string | null> = {
  salary: 'edit',
  insured_service: 'edit',
  prior_earnings: 'edit',
  income: 'entries/new',
  vacation_pay: 'entries/new',
  sick_pay: 'entries/new',
  advance_overpaid: 'income',
  absence_dates: 'absence',
  future_income: null,
  yearly_figures: null,
  non_resident: null,
};

/** Names missing payroll data and leads to where it is entered. */
export function GapNotice({ gap, isNameShown }: { gap: PayrollGap; isNameShown?: boolean }) {
  const { t } = useTranslation();
  const path = getEmployeePath({ id: gap.employeeId, companyId: useCurrentCompany().id });
  const entryScreen = ENTRY_SCREENS[gap.kind];
  const params = {
    month: gap.months[0],
    paymentType: gap.kind === 'vacation_pay' || gap.kind === 'sick_pay' ? gap.kind : undefined,
  };
  return (
    <Banner tone="warning" title={isNameShown ? `${gap.employeeName}.` : undefined} text={describeGap(gap)}>
      {entryScreen && (
        <ChipGroup>
          {gap.kind === 'income' && (
            <Chip
              label={t('bot.missingData.fill')}
              onPress={() => router.push(`${path}/fill?months=${gap.months.join()}`)}
            />
          )}
          <Chip
            label={t('bot.missingData.enter')}
            onPress={() => router.push({ pathname: `${path}/${entryScreen}`, params })}
          />
        </ChipGroup>
      )}
    </Banner>
  );
}
