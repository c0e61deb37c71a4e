import { type Ref, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useStore } from 'zustand';

import { FileSourceSheet } from '@/components/files/FileSourceSheet';
import { useFilePicker } from '@/components/files/useFilePicker';
import {
  buildOutgoingMessage,
  type Draft,
  hasContent,
  isConfidentialDraft,
  removeSentContent,
} from '@/domain/chat/draft';
import { MAX_BODY_LENGTH } from '@/domain/chat/messages';
import { MAX_FILE_COUNT } from '@/domain/files';
import { getChatPath } from '@/domain/paths';
import type { DraftStore } from '@/state/chat/Drafts';
import { useSendMessage } from '@/state/chat/hooks';
import { useAnnounceTyping } from '@/state/chat/typing';
import { useCurrentCompany } from '@/state/companies';
import { ErrorText } from '@/ui/ErrorText';
import { playTapHaptic, showError } from '@/ui/feedback';
import { IconButton, type IconButtonProps } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { inputTypography, MIN_TARGET_SIZE, spacing, useColors } from '@/ui/theme';

import { QuoteBox } from '../message/QuoteBox';
import { ComposerChips } from './ComposerChips';
import { DraftFiles } from './DraftFiles';

const MAX_INPUT_HEIGHT = 132;

interface ComposerProps {
  draftStore: DraftStore;
  inputRef: Ref<TextInput>;
  onJumpToMessage: (messageId: string) => void;
  onQueued: () => void;
}

export function Composer({ draftStore, inputRef, onJumpToMessage, onQueued }: ComposerProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { id: companyId } = useCurrentCompany();
  const draft = useStore(draftStore);
  const updateDraft = (changes: Partial<Draft>) => draftStore.setState(changes);
  const announceTyping = useAnnounceTyping(companyId);
  const sendDraft = useSendDraft(companyId, draftStore, onQueued);
  const picker = useFilePicker({
    maxCount: MAX_FILE_COUNT - draft.files.length,
    recoveryTarget: { path: getChatPath(companyId), files: draft.files },
    onPick: (pickedFiles) => draftStore.setState(({ files }) => ({ files: [...files, ...pickedFiles] })),
  });

  // A long pasted text is refused rather than silently cut.
  const isTooLong = draft.body.trim().length > MAX_BODY_LENGTH;
  const mainButton: IconButtonProps = hasContent(draft)
    ? { icon: 'send', label: t('chat.composer.send'), onPress: () => void sendDraft() }
    : { icon: 'camera', label: t('chat.composer.camera'), onPress: () => picker.pickFrom('camera') };

  return (
    <View style={[styles.composer, { backgroundColor: colors.surface }]}>
      <ComposerChips draft={draft} onChange={updateDraft} />
      {isConfidentialDraft(draft) && (
        <Text variant="caption" color="textSecondary">
          {t('chat.composer.confidentialHint')}
        </Text>
      )}
      {draft.quote && (
        <View style={styles.line}>
          <View style={styles.quote}>
            <QuoteBox quote={draft.quote} onJump={onJumpToMessage} />
          </View>
          <IconButton
            icon="close"
            label={t('chat.composer.cancelReply')}
            onPress={() => updateDraft({ quote: null })}
          />
        </View>
      )}
      <DraftFiles files={draft.files} isPreparing={picker.isPreparing} onChange={(files) => updateDraft({ files })} />
      {isTooLong && <ErrorText>{t('common.validation.tooLong', { maxLength: MAX_BODY_LENGTH })}</ErrorText>}
      <View style={styles.line}>
        <View style={styles.attachButton}>
          <IconButton
            icon="attach"
            label={t('chat.composer.attach')}
            disabled={picker.isPreparing}
            onPress={picker.open}
          />
        </View>
        <TextInput
          ref={inputRef}
          multiline
          aria-label={t('chat.composer.placeholder')}
          placeholder={t(draft.isTask ? 'chat.composer.taskPlaceholder' : 'chat.composer.placeholder')}
          placeholderTextColor={colors.textSecondary}
          value={draft.body}
          onChangeText={(body) => {
            updateDraft({ body });
            if (body !== '') announceTyping(isConfidentialDraft(draft));
          }}
          style={[
            styles.input,
            draft.body === '' && styles.emptyInput,
            { color: colors.text, backgroundColor: colors.background },
          ]}
        />
        <IconButton {...mainButton} color="onPrimary" background="primary" disabled={isTooLong || picker.isPreparing} />
      </View>
      <FileSourceSheet picker={picker} />
    </View>
  );
}

/** The composer clears only after the message is in the outbox, so a failure keeps everything that was typed. */
function useSendDraft(companyId: string, draftStore: DraftStore, onQueued: () => void): () => Promise<void> {
  const sendMessage = useSendMessage();
  const isQueuing = useRef(false);
  return async () => {
    const sentDraft = draftStore.getState();
    if (isQueuing.current || !hasContent(sentDraft)) return;
    isQueuing.current = true;
    try {
      await sendMessage(buildOutgoingMessage(companyId, sentDraft));
      draftStore.setState((draft) => removeSentContent(draft, sentDraft));
      playTapHaptic();
      onQueued();
    } catch (error) {
      showError(error);
    }
    isQueuing.current = false;
  };
}

const styles = StyleSheet.create({
  composer: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  quote: { flex: 1 },
  attachButton: { marginHorizontal: -spacing.sm },
  input: {
    ...inputTypography,
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: MIN_TARGET_SIZE / 2,
  },
  emptyInput: { height: MIN_TARGET_SIZE },
});
