import { StyleSheet, View } from 'react-native';

import type { MediaResponse } from '@/generated';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { radius, spacing, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { describeFile } from './describeFile';
import { MediaThumbnail } from './MediaThumbnail';
import { openViewer } from './openViewer';

interface FileRowProps {
  media: MediaResponse;
  /** The file's name by default. */
  title?: string;
  /** Draws a filled box, for a chat bubble, instead of a row of a card. */
  isInset?: boolean;
  /** For the menu of the bubble around an inset row. */
  onLongPress?: () => void;
}

/** A stored file that opens in the viewer. */
export function FileRow({ media, title = media.fileName, isInset, onLongPress }: FileRowProps) {
  const colors = useColors();
  const thumbnail = <MediaThumbnail media={media} />;
  const openFile = () => openViewer(media);
  if (!isInset) {
    return <Row leading={thumbnail} title={title} subtitle={describeFile(media)} hasChevron onPress={openFile} />;
  }
  return (
    <Touchable onPress={openFile} onLongPress={onLongPress} style={[styles.box, { backgroundColor: colors.inset }]}>
      {thumbnail}
      <FileLabel title={title} caption={describeFile(media)} />
    </Touchable>
  );
}

export function FileLabel({ title, caption }: { title: string; caption: string }) {
  return (
    <View style={styles.texts}>
      <Text variant="row" numberOfLines={3}>
        {title}
      </Text>
      <Text variant="caption" color="textSecondary">
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radius.control,
  },
  texts: { flexShrink: 1, gap: spacing.xxs },
});
