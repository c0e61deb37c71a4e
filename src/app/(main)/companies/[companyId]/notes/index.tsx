import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { TeamNoteRow } from '@/components/staff/TeamNoteRow';
import type { TeamNoteResponse } from '@/generated';
import { useCurrentCompany } from '@/state/companies';
import { useDeleteTeamNote, useTeamNotes } from '@/state/teamNotes';
import { Banner } from '@/ui/Banner';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { HeaderButton } from '@/ui/Header';
import { TextListSkeleton } from '@/ui/ScreenSkeletons';
import { useSheet } from '@/ui/useSheet';

export default function TeamNotesScreen() {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const query = useTeamNotes(company.id);
  const deletion = useDeleteTeamNote(company.id);
  const deleteSheet = useSheet();
  const [noteIdToDelete, setNoteIdToDelete] = useState('');
  const editorPath = `/companies/${company.id}/notes/edit`;
  const addAction = { label: t('staff.notes.add'), onPress: () => router.push(editorPath) };

  const confirmDeletion = (note: TeamNoteResponse) => {
    setNoteIdToDelete(note.id);
    deleteSheet.open();
  };

  return (
    <Screen
      title={t('staff.notes.title')}
      subtitle={company.name}
      actions={query.data && <HeaderButton icon="add" {...addAction} />}
    >
      <PagedList
        query={query}
        skeleton={<TextListSkeleton />}
        header={query.data?.length ? <Banner icon="confidential" text={t('staff.notes.privacy')} /> : null}
        empty={{
          icon: 'notes',
          title: t('staff.notes.emptyTitle'),
          hint: t('staff.notes.emptyHint'),
          action: addAction,
        }}
        renderItem={(note) => (
          <TeamNoteRow
            note={note}
            onEdit={() => router.push(`${editorPath}?noteId=${note.id}`)}
            onDelete={() => confirmDeletion(note)}
          />
        )}
      />
      <ConfirmSheet
        sheet={deleteSheet}
        title={t('staff.notes.deleteTitle')}
        subtitle={t('staff.notes.deleteHint')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={() => deletion.mutate(noteIdToDelete)}
      />
    </Screen>
  );
}
