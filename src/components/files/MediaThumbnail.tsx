import { Image } from 'expo-image';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { getMediaPath, isImage } from '@/domain/files';
import type { MediaResponse } from '@/generated';
import { useAuthenticatedUri } from '@/state/files';
import { Icon } from '@/ui/Icon';
import { radius, useColors } from '@/ui/theme';

interface ThumbnailProps {
  /** A local file, which is drawn if it is an image. */
  uri: string | undefined;
  mime: string;
  /** Replaces the default size, which suits a row. */
  style?: StyleProp<ViewStyle>;
}

export function Thumbnail({ uri, mime, style }: ThumbnailProps) {
  return <ThumbnailFrame uri={isImage(mime) ? uri : undefined} mime={mime} style={style} />;
}

/** The server's thumbnail of an image or of the first page of a PDF. */
export function MediaThumbnail({ media, style }: { media: MediaResponse } & Pick<ThumbnailProps, 'style'>) {
  const uri = useAuthenticatedUri(media.hasThumbnail ? `${getMediaPath(media.mediaId)}/thumbnail` : null);
  return <ThumbnailFrame uri={uri} mime={media.mime} style={style} />;
}

function ThumbnailFrame({ uri, mime, style }: ThumbnailProps) {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={[styles.frame, { backgroundColor: colors.inset, borderColor: colors.divider }, style ?? styles.rowSize]}
    >
      <Icon name={isImage(mime) ? 'gallery' : 'document'} />
      {uri ? (
        <Image
          testID="thumbnail"
          source={uri}
          recyclingKey={uri}
          // The library's own disk cache would keep a copy after sign-out.
          cachePolicy="memory"
          contentPosition="top"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.badge, overflow: 'hidden' },
  rowSize: { width: 44, height: 54, borderWidth: 1 },
});
