import { useTranslation } from 'react-i18next';

import { listDocTypeOptions } from '@/components/archive/docTypes';
import { BotButton } from '@/components/bot/BotButton';
import { CreateChip } from '@/components/staff/CreateChip';
import { isConfidentialDraft } from '@/domain/chat/draft';
import { isImage } from '@/domain/files';
import { hasPermission } from '@/domain/permissions';
import { useCurrentCompany } from '@/state/companies';
import { Chip, ChipRow } from '@/ui/Chip';

import { OptionChip } from './OptionChip';
import { type DraftProps, TaskChips } from './TaskChips';

/** The options of the message. The Bot and Create chips are hidden while the draft is a task or has files. */
export function ComposerChips({ draft, onChange }: DraftProps) {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  // A user who has lost the permission must be able to clear the flag, or the server would refuse every message.
  const hasConfidentialChip = hasPermission(company, 'confidential') || draft.isConfidential;
  const hasShortcuts = !draft.isTask && draft.files.length === 0;
  return (
    <ChipRow>
      {hasShortcuts && hasPermission(company, 'team') && <CreateChip />}
      {hasShortcuts && <BotButton />}
      {draft.files.length > 0 && <FileChips draft={draft} onChange={onChange} />}
      <Chip
        role="checkbox"
        icon="task"
        label={t('chat.task.open')}
        isSelected={draft.isTask}
        onPress={() => onChange({ isTask: !draft.isTask })}
      />
      {draft.isTask && <TaskChips draft={draft} onChange={onChange} />}
      {hasConfidentialChip && (
        <Chip
          role="checkbox"
          icon="confidential"
          label={t('chat.confidential')}
          isSelected={isConfidentialDraft(draft)}
          disabled={draft.quote?.isConfidential}
          onPress={() => onChange({ isConfidential: !draft.isConfidential })}
        />
      )}
    </ChipRow>
  );
}

function FileChips({ draft, onChange }: DraftProps) {
  const { t } = useTranslation();
  const photoCount = draft.files.filter(({ mime }) => isImage(mime)).length;
  return (
    <>
      <OptionChip
        title={t('chat.composer.docType')}
        noneLabel={t('chat.composer.noDocType')}
        options={listDocTypeOptions()}
        value={draft.docType}
        onChange={(docType) => onChange({ docType })}
      />
      {photoCount > 1 && (
        <Chip
          role="checkbox"
          icon="documents"
          label={t('chat.composer.mergePhotos')}
          isSelected={draft.mergePhotos}
          onPress={() => onChange({ mergePhotos: !draft.mergePhotos })}
        />
      )}
    </>
  );
}
