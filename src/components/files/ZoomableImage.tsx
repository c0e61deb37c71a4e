import { Image, type ImageProps } from 'expo-image';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

const MAX_SCALE = 5;
// Small print must stay sharp when zoomed in, but Android crashes on a bitmap above 100 MB, such as a 600 dpi scan.
// With `fill`, it downscales only to that limit.
const SCALING_PROPS: ImageProps =
  Platform.OS === 'android' ? { contentFit: 'fill' } : { contentFit: 'contain', allowDownscaling: false };

interface ZoomableImageProps {
  uri: string;
  label: string;
  onError: () => void;
}

/** An image that fits its container, with pinch, pan and double-tap zoom. */
export function ZoomableImage({ uri, label, onError }: ZoomableImageProps) {
  const [containerSize, setContainerSize] = useState({ width: 1, height: 1 });
  const [aspectRatio, setAspectRatio] = useState<number>();
  const { width, height } = containerSize;
  return (
    <View style={{ flex: 1, overflow: 'hidden' }} onLayout={(event) => setContainerSize(event.nativeEvent.layout)}>
      <ResumableZoom maxScale={MAX_SCALE} extendGestures>
        <Image
          accessible
          accessibilityLabel={label}
          source={uri}
          cachePolicy="none"
          {...SCALING_PROPS}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          onError={onError}
          style={aspectRatio ? fitContainer(aspectRatio, containerSize) : { width, height, opacity: 0 }}
        />
      </ResumableZoom>
    </View>
  );
}
