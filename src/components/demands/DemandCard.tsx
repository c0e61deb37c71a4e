import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DemandResponse } from '@/generated';
import { CardHeading } from '@/ui/CardHeading';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { DemandBadge, DemandStatus } from './DemandStatus';
import { useOpenDemand } from './useOpenDemand';

/** A demand in a chat bubble or, with `isListRow`, in the list of demands. */
export function DemandCard({ demand, isListRow }: { demand: DemandResponse; isListRow?: boolean }) {
  const { t } = useTranslation();
  const openDemand = useOpenDemand(demand);
  const title = isListRow ? demand.authority : t('demands.cardTitle', { authority: demand.authority });
  return (
    <Touchable onPress={openDemand} style={[styles.card, isListRow && styles.listRow]}>
      <CardHeading title={title} badge={<DemandBadge state={demand.state} />} />
      <Text numberOfLines={4}>{demand.summary}</Text>
      <DemandStatus demand={demand} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  listRow: { marginHorizontal: -spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
