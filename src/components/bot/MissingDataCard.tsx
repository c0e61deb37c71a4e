import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { PayrollGap } from '@/generated';
import { joinParts } from '@/i18n/format';
import { describeGap, describeJob } from '@/i18n/payrollFormat';
import { useSendMessage } from '@/state/chat/hooks';
import { useCurrentCompany } from '@/state/companies';
import type { BotJobRequest } from '@/state/payroll/botJobs';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { showSuccess } from '@/ui/feedback';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { useSheet } from '@/ui/useSheet';

import { GapNotice } from '../employees/GapNotice';

const MAX_SHOWN_GAP_COUNT = 5;

interface MissingDataCardProps {
  request: BotJobRequest;
  gaps: PayrollGap[];
  /** The documents can be prepared without the missing data. */
  isOptional: boolean;
}

export function MissingDataCard({ request, gaps, isOptional }: MissingDataCardProps) {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const sheet = useSheet();
  const sendMessage = useSendMessage();
  const sendTask = useMutation({
    mutationFn: (body: string) =>
      sendMessage({ companyId: company.id, body, isTask: true, taskTopic: 'payroll', isConfidential: true }),
    onSuccess: () => showSuccess(t('bot.missingData.sent')),
  });

  const shownGaps = gaps.slice(0, MAX_SHOWN_GAP_COUNT);
  const hiddenCount = gaps.length - shownGaps.length;
  const remainderText = hiddenCount > 0 ? t('bot.missingData.more', { count: hiddenCount }) : '';
  const subject = joinParts(t(`bot.types.${request.type}.cardTitle`), describeJob({ ...request, employeeName: null }));
  const gapLines = shownGaps.map((gap) => `${gap.employeeName}. ${describeGap(gap)}`);
  const taskText = [t('bot.missingData.task', { subject }), ...gapLines, remainderText].join('\n').trim();

  return (
    <Card title={t('bot.missingData.title')} style={{ gap: spacing.md }}>
      {isOptional && <Text color="textSecondary">{t('bot.missingData.optionalHint')}</Text>}
      {shownGaps.map((gap) => (
        <GapNotice key={gap.employeeId + gap.kind} gap={gap} isNameShown={request.type === 'payments'} />
      ))}
      {remainderText ? <Text color="textSecondary">{remainderText}</Text> : null}
      <Button variant="secondary" icon="task" label={t('bot.missingData.ask')} onPress={sheet.open} />
      <ConfirmSheet
        sheet={sheet}
        title={t('bot.missingData.ask')}
        subtitle={t('bot.missingData.askHint')}
        confirmLabel={t('bot.missingData.send')}
        onConfirm={() => sendTask.mutate(taskText)}
      >
        <Banner icon="task" text={taskText} />
      </ConfirmSheet>
    </Card>
  );
}
