import { useTranslation } from 'react-i18next';

import { type Draft, TASK_TOPICS } from '@/domain/chat/draft';
import { addDays, getToday } from '@/domain/dates';
import { formatDate, formatMoment } from '@/i18n/format';
import { useCurrentCompany } from '@/state/companies';
import { ActionSheet } from '@/ui/ActionSheet';
import { Chip } from '@/ui/Chip';
import { DateSheet } from '@/ui/DateSheet';
import { useSheet } from '@/ui/useSheet';

import { OptionChip } from './OptionChip';

export interface DraftProps {
  draft: Draft;
  onChange: (changes: Partial<Draft>) => void;
}

/** The optional due date and topic of a task. */
export function TaskChips({ draft: { taskDue, taskTopic }, onChange }: DraftProps) {
  const { t } = useTranslation();
  const today = getToday(useCurrentCompany().timeZone);
  const presetSheet = useSheet();
  const dateSheet = useSheet();
  const buildPreset = (title: string, dayCount: number) => {
    const date = addDays(today, dayCount);
    return { title, subtitle: formatMoment(date, 'dddd, D MMMM'), onPress: () => onChange({ taskDue: date }) };
  };

  return (
    <>
      <Chip
        icon="calendar"
        trailingIcon="expand"
        label={taskDue ? formatDate(taskDue) : t('chat.composer.dueDate')}
        onPress={presetSheet.open}
      />
      <OptionChip
        title={t('chat.composer.topic')}
        noneLabel={t('chat.composer.noTopic')}
        options={TASK_TOPICS.map((value) => ({ value, label: t(`chat.composer.topics.${value}`) }))}
        value={taskTopic}
        onChange={(topic) => onChange({ taskTopic: topic })}
      />
      <ActionSheet
        sheet={presetSheet}
        title={t('chat.composer.dueDate')}
        actions={[
          buildPreset(t('common.today'), 0),
          buildPreset(t('chat.composer.tomorrow'), 1),
          buildPreset(t('chat.composer.nextWeek'), 7),
          { title: t('chat.composer.otherDate'), onPress: dateSheet.open },
          taskDue !== null && { title: t('chat.composer.noDueDate'), onPress: () => onChange({ taskDue: null }) },
        ]}
      />
      <DateSheet
        sheet={dateSheet}
        label={t('chat.composer.dueDate')}
        value={taskDue}
        minDate={today}
        onChange={(date) => onChange({ taskDue: date })}
      />
    </>
  );
}
