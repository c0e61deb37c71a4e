import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCurrentCompany } from '@/state/companies';
import { Card } from '@/ui/Card';
import { spacing } from '@/ui/theme';

import { FeeBreakdown } from './FeeBreakdown';

/** The fee line by line above `children`. A user who may not see the fee gets only `children`. */
export function PlanCard({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const { monthlyFeeKopecks, ...company } = useCurrentCompany();
  if (monthlyFeeKopecks === null) return children;
  return (
    <Card title={t('company.plan')} style={styles.card}>
      <FeeBreakdown quote={{ ...company, monthlyFeeKopecks }} />
      <View style={styles.footer}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xxs }, footer: { marginTop: spacing.md } });
