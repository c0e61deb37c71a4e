import { useTranslation } from 'react-i18next';

import { ROLE_TONES } from '@/components/common/roleTones';
import { getTaskUrgency, type TaskUrgency } from '@/domain/tasks';
import type { TaskResponse } from '@/generated';
import { formatDate, formatDay, joinParts } from '@/i18n/format';
import { Badge } from '@/ui/Badge';
import { BadgeRow } from '@/ui/BadgeRow';
import { IconBox } from '@/ui/IconBox';
import { Row } from '@/ui/Row';
import type { Tone } from '@/ui/theme';

const URGENCY_TONES: Record<TaskUrgency, Tone> = {
  overdue: 'error',
  today: 'warning',
  upcoming: 'info',
  undated: 'info',
  done: 'success',
};

interface TaskRowProps {
  task: TaskResponse;
  hasCompanyName: boolean;
  onPress: () => void;
}

export function TaskRow({ task, hasCompanyName, onPress }: TaskRowProps) {
  const { t } = useTranslation();
  const urgency = getTaskUrgency(task);
  const tone = URGENCY_TONES[urgency];
  const { assigneeRole, taskDue, taskClosedBy } = task;
  return (
    <Row
      title={task.body || (task.attachments[0]?.fileName ?? t('tasks.task'))}
      titleLineCount={3}
      subtitle={joinParts(hasCompanyName ? task.companyName : task.author?.displayName, formatDay(task.createdAt))}
      leading={<IconBox icon={urgency === 'done' ? 'check' : 'clock'} tone={tone} />}
      onPress={onPress}
    >
      <BadgeRow>
        {taskDue && urgency !== 'done' && (
          <Badge
            tone={urgency === 'upcoming' ? 'neutral' : tone}
            label={t('tasks.due', { date: formatDate(taskDue) })}
          />
        )}
        {taskClosedBy && <Badge tone="success" label={t('tasks.closedBy', { name: taskClosedBy.displayName })} />}
        {assigneeRole && !taskClosedBy && (
          <Badge tone={ROLE_TONES[assigneeRole]} label={t(`common.roles.${assigneeRole}`)} />
        )}
      </BadgeRow>
    </Row>
  );
}
