import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OrderDetails, OrderWarningResponse } from '@/generated';
import { joinParts, NO_BREAK_SPACE } from '@/i18n/format';
import { Amount } from '@/ui/Amount';
import { Banner } from '@/ui/Banner';
import { Text } from '@/ui/Text';
import { spacing, type Tone } from '@/ui/theme';

const WARNING_TONES: Record<OrderWarningResponse['kind'], Tone> = {
  first_payment: 'info',
  account_changed: 'warning',
  duplicate: 'warning',
  other_details: 'error',
  paid_twice: 'error',
};

/** The amount and who gets it. */
export function OrderSummary({ order }: { order: OrderDetails }) {
  const { t } = useTranslation();
  return (
    <View style={styles.summary}>
      <Amount kopecks={order.amountKopecks} align="center" />
      <Text variant="row" align="center" selectable>
        {order.payee}
      </Text>
      <Text variant="caption" color="textSecondary" align="center" selectable>
        {joinParts(
          `${t('orders.fields.payeeInn')}${NO_BREAK_SPACE}${order.payeeInn}`,
          order.payeeKpp && `${t('orders.fields.payeeKpp')}${NO_BREAK_SPACE}${order.payeeKpp}`,
        )}
      </Text>
    </View>
  );
}

export function OrderWarnings({ order }: { order: OrderDetails }) {
  const { t } = useTranslation();
  return order.warnings.map(({ kind, values }, index) => (
    <Banner
      key={index}
      tone={WARNING_TONES[kind]}
      title={t(`orders.warnings.${kind}.title`)}
      text={t(`orders.warnings.${kind}.text`, { ...values })}
    />
  ));
}

const styles = StyleSheet.create({ summary: { gap: spacing.xxs } });
