import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormScreen } from '@/components/common/FormScreen';
import { PermissionGate } from '@/components/common/PermissionGate';
import { goBack } from '@/components/common/Screen';
import { useCurrentCompany } from '@/state/companies';
import { useSaveTeamNote, useTeamNotes } from '@/state/teamNotes';
import { Banner } from '@/ui/Banner';
import { Card } from '@/ui/Card';
import { buildTextSchema, MAX_LONG_TEXT_LENGTH } from '@/ui/form/schemas';
import { TextField } from '@/ui/form/TextField';

const schema = z.object({ body: buildTextSchema(MAX_LONG_TEXT_LENGTH) });

export default function TeamNoteEditorScreen() {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const { noteId } = useLocalSearchParams<{ noteId?: string }>();
  const note = useTeamNotes(company.id).data?.find(({ id }) => id === noteId);
  const mutation = useSaveTeamNote(company.id, note);
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { body: note?.body ?? '' } });
  const isChangedByColleague =
    note && !mutation.isPending && !mutation.isSuccess && note.body !== form.formState.defaultValues?.body;

  return (
    <PermissionGate permission="team">
      <FormScreen
        title={t('staff.notes.note')}
        subtitle={company.name}
        form={form}
        submitLabel={t('common.save')}
        onSubmit={(values) => mutation.mutateAsync(values).then(goBack)}
      >
        {isChangedByColleague && <Banner tone="warning" title={t('staff.notes.changed')} text={note.body} />}
        <Card>
          <TextField
            form={form}
            name="body"
            label={t('staff.notes.body')}
            hint={t('staff.notes.privacy')}
            multiline
            autoFocus
          />
        </Card>
      </FormScreen>
    </PermissionGate>
  );
}
