import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DemandState } from '@/generated';
import { Text } from '@/ui/Text';
import { radius, spacing, useColors } from '@/ui/theme';

import { STATE_TONES } from './DemandStatus';

const STEPS: DemandState[] = ['received', 'answering', 'closed'];

export function DemandProgress({ state }: { state: DemandState }) {
  const { t } = useTranslation();
  const colors = useColors();
  const tone = STATE_TONES[state];
  const label = t('demands.stateLabel', { state: t(`demands.states.${state}`) });
  return (
    <View accessible role="img" aria-label={label} style={styles.steps}>
      {STEPS.map((step, index) => (
        <View key={step} style={styles.step}>
          <View style={[styles.bar, { backgroundColor: colors[index <= STEPS.indexOf(state) ? tone : 'divider'] }]} />
          <Text variant="badge" color={step === state ? tone : 'textSecondary'}>
            {t(`demands.states.${step}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: spacing.xs },
  step: { flex: 1, gap: spacing.xs },
  bar: { height: 6, borderRadius: radius.pill },
});
