import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

const MAX_SCALE = 5;

interface ZoomableImageProps {
  uri: string;
  label: string;
  onError: () => void;
}

/** An image that fits its container, with pinch, pan and double-tap zoom. */
export function ZoomableImage({ uri, label, onError }: ZoomableImageProps) {
  const [containerSize, setContainerSize] = useState({ width: 1, height: 1 });
  const [aspectRatio, setAspectRatio] = useState<number>();
  return (
    <View style={{ flex: 1, overflow: 'hidden' }} onLayout={(event) => setContainerSize(event.nativeEvent.layout)}>
      <ResumableZoom maxScale={MAX_SCALE} extendGestures>
        <Image
          accessible
          accessibilityLabel={label}
          source={uri}
          contentFit="contain"
          cachePolicy="none"
          // Small print must stay sharp when zoomed in.
          allowDownscaling={false}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          onError={onError}
          style={fitContainer(aspectRatio ?? containerSize.width / containerSize.height, containerSize)}
        />
      </ResumableZoom>
    </View>
  );
}
