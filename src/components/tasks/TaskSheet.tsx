import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MessageResponse, StaffRole, TaskUpdate } from '@/generated';
import { useUpdateTask } from '@/state/tasks';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { showSuccess } from '@/ui/feedback';
import { FieldFrame } from '@/ui/form/FieldFrame';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import type { SheetController } from '@/ui/useSheet';

const ASSIGNEE_ROLES: StaffRole[] = ['primary', 'payroll', 'tax', 'manager'];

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
        <View role="radiogroup" style={styles.roles}>
          {ASSIGNEE_ROLES.map((role) => (
            <Chip
              key={role}
              role="radio"
              label={t(`common.roles.${role}`)}
              isSelected={role === task.assigneeRole}
              onPress={() => applyUpdate({ assigneeRole: role }, t('tasks.reassigned'))}
            />
          ))}
        </View>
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

const styles = StyleSheet.create({ roles: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm } });
