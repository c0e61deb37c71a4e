import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { uploadProfilePhoto } from '@/generated';
import { useFileUpload } from '@/state/files';
import { useDeletePhoto, useProfile, useProfileMutation } from '@/state/profile';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { useSheet } from '@/ui/useSheet';

import { UserAvatar } from '../common/UserAvatar';
import { FileSourceSheet } from '../files/FileSourceSheet';
import { useFilePicker } from '../files/useFilePicker';

export function PhotoCard() {
  const { t } = useTranslation();
  const profile = useProfile();
  const removalSheet = useSheet();
  const { uploadFile } = useFileUpload((options) => uploadProfilePhoto(options));
  const upload = useProfileMutation(uploadFile);
  const removal = useDeletePhoto();
  const picker = useFilePicker({ accept: 'images', maxCount: 1, onPick: ([file]) => file && upload.mutate(file) });

  return (
    <Card style={styles.card}>
      <UserAvatar user={profile} role={profile.staffRole} tone="info" size={88} />
      <View>
        {profile.displayName !== '' && (
          <Text variant="sheetTitle" align="center">
            {profile.displayName}
          </Text>
        )}
        {profile.staffRole && (
          <Text color="textSecondary" align="center">
            {t(`members.roles.${profile.staffRole}`)}
          </Text>
        )}
      </View>
      <View style={styles.actions}>
        <Button
          variant="plain"
          icon="camera"
          label={t(profile.photoMediaId ? 'profile.photo.change' : 'profile.photo.add')}
          isLoading={picker.isPreparing || upload.isPending || removal.isPending}
          onPress={picker.open}
        />
        {profile.photoMediaId && (
          <IconButton icon="delete" label={t('profile.photo.remove')} onPress={removalSheet.open} />
        )}
        <FileSourceSheet picker={picker} title={t('profile.photo.title')} />
        <ConfirmSheet
          sheet={removalSheet}
          title={t('profile.photo.removeTitle')}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={removal.mutate}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xl, paddingBottom: spacing.sm },
  actions: { flexDirection: 'row', alignItems: 'center' },
});
