import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/ui/Icon';

const REPLY_DISTANCE = 56;
const ACTIVATION_DISTANCE = 16;

/** Dragging the row to the left starts a reply. To the right is the system's Back gesture. */
export function SwipeToReply({ onReply, children }: PropsWithChildren<{ onReply: (() => void) | undefined }>) {
  const offset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const gesture = Gesture.Pan()
    .enabled(onReply !== undefined)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(Math.min(0, Math.max(translationX, -REPLY_DISTANCE))))
    .onEnd(({ translationX }) => {
      if (onReply && translationX <= -REPLY_DISTANCE) scheduleOnRN(onReply);
    })
    .onFinalize(() => offset.set(withTiming(0)));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={animatedStyle}>
        {children}
        <View style={styles.icon}>
          <Icon name="reply" color="info" isFilled />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  icon: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '100%',
    width: REPLY_DISTANCE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
