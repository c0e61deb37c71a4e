import { useTranslation } from 'react-i18next';

import { TEAM_ROLES } from '@/domain/memberships';
import type { MessageResponse, TaskUpdate } from '@/generated';
import { useUpdateTask } from '@/state/tasks';
import { Button } from '@/ui/Button';
import { ChipGroup, RadioChips } from '@/ui/ChipGroup';
import { showSuccess } from '@/ui/feedback';
import { FieldFrame } from '@/ui/form/FieldFrame';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import type { SheetController } from '@/ui/useSheet';

interface TaskSheetProps {
  sheet: SheetController;
  task: MessageResponse;
  companyName?: string;
  onOpenInChat?: () => void;
}

/** The team's actions on a task: close, reopen and reassign. */
export function TaskSheet({ sheet, task, companyName, onOpenInChat }: TaskSheetProps) {
  const { t } = useTranslation();
  const mutation = useUpdateTask(task.id);
  const applyUpdate = (update: TaskUpdate, successText: string) => {
    sheet.close();
    mutation.mutate(update, { onSuccess: () => showSuccess(successText) });
  };

  return (
    <Sheet sheet={sheet} title={t('tasks.task')} subtitle={companyName}>
      {task.body ? <Text variant="message">{task.body}</Text> : null}
      <FieldFrame label={t('tasks.assignee')}>
        <ChipGroup role="radiogroup">
          <RadioChips
            options={TEAM_ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
            value={task.assigneeRole}
            onChange={(assigneeRole) => applyUpdate({ assigneeRole }, t('tasks.reassigned'))}
          />
        </ChipGroup>
      </FieldFrame>
      {task.taskState === 'open' ? (
        <Button
          icon="check"
          label={t('tasks.close')}
          onPress={() => applyUpdate({ state: 'done' }, t('tasks.closed'))}
        />
      ) : (
        <Button
          icon="retry"
          label={t('tasks.reopen')}
          onPress={() => applyUpdate({ state: 'open' }, t('tasks.reopened'))}
        />
      )}
      {onOpenInChat && (
        <Button variant="secondary" label={t('tasks.openInChat')} onPress={() => sheet.closeThen(onOpenInChat)} />
      )}
    </Sheet>
  );
}
