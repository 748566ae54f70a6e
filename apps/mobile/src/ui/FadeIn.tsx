import { type ReactNode, useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '@/theme';

interface FadeInProps {
  children: ReactNode;
  /** Where the content starts, in points below its final position. */
  offsetY?: number;
}

/** Fades its content in on mount; give it a new `key` to replay. `withTiming` honours reduced motion. */
export function FadeIn({ children, offsetY = 8 }: FadeInProps) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: MOTION_DURATION_MS }));
  }, [progress]);
  const style = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offsetY }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
