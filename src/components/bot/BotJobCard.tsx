import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BotJobResponse, BotJobState } from '@/generated';
import { translateCode } from '@/i18n';
import { describeJob } from '@/i18n/payrollFormat';
import { useRetryBotJob } from '@/state/payroll/botJobs';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { CardHeading } from '@/ui/CardHeading';
import type { IconName } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { spacing, type Tone } from '@/ui/theme';

import { FileRow } from '../files/FileRow';

const STATUS_BADGES: Record<BotJobState | 'cancelled', { tone: Tone; icon: IconName }> = {
  queued: { tone: 'neutral', icon: 'clock' },
  running: { tone: 'info', icon: 'bot' },
  done: { tone: 'success', icon: 'check' },
  failed: { tone: 'error', icon: 'error' },
  cancelled: { tone: 'neutral', icon: 'close' },
};

export function BotJobCard({ job }: { job: BotJobResponse }) {
  const { t } = useTranslation();
  const retry = useRetryBotJob();
  const status = job.isAbsenceCancelled ? 'cancelled' : job.state;
  return (
    <View style={styles.card}>
      <View aria-live="polite" style={styles.summary}>
        <CardHeading
          title={t(`bot.types.${job.type}.cardTitle`)}
          badge={<Badge {...STATUS_BADGES[status]} label={t(`bot.statuses.${status}`)} />}
        />
        <Text variant="caption" color="textSecondary">
          {describeJob(job)}
        </Text>
      </View>
      {status === 'done' && job.type !== 'ndfl2' && job.netKopecks !== null && (
        <Text variant="row">{t('bot.payable', { amountKopecks: job.netKopecks })}</Text>
      )}
      {job.resultMedia && (
        <FileRow isInset media={job.resultMedia} title={t(`bot.types.${job.type}.fileTitle`, { number: job.number })} />
      )}
      {status === 'failed' && job.error && (
        <>
          <Text color="error">{translateCode('errors', job.error, job.errorValues)}</Text>
          <Button
            variant="secondary"
            icon="retry"
            label={t('common.retry')}
            isLoading={retry.isPending}
            onPress={() => retry.mutate(job.id)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  summary: { gap: spacing.xxs },
});
