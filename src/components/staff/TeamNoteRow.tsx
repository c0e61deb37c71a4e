import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TeamNoteResponse } from '@/generated';
import { formatDay, joinParts } from '@/i18n/format';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

interface TeamNoteRowProps {
  note: TeamNoteResponse;
  onEdit: () => void;
  onDelete: () => void;
}

export function TeamNoteRow({ note, onEdit, onDelete }: TeamNoteRowProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.note}>
      <Text variant="message" selectable>
        {note.body}
      </Text>
      <View style={styles.footer}>
        <Text variant="caption" color="textSecondary" style={styles.editor}>
          {joinParts(note.editor.displayName, formatDay(note.updatedAt))}
        </Text>
        <IconButton icon="edit" label={t('staff.notes.edit')} onPress={onEdit} />
        <IconButton icon="delete" label={t('staff.notes.delete')} onPress={onDelete} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { paddingTop: spacing.lg, paddingBottom: spacing.xxs },
  footer: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  editor: { flex: 1 },
});
