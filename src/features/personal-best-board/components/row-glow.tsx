import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useThemeColors } from '@core/theme';

const GLOW_DURATION_MS = 5000;
/** Odd, so the last fade ends transparent. */
const FADE_COUNT = 5;

/** A gold outline that pulses for 5 s; with reduced motion it is shown without pulsing. */
export function RowGlow(): ReactElement | null {
  const colors = useThemeColors();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const [isVisible, setIsVisible] = useState(true);

  useEffect(() => {
    if (!isMotionReduced) {
      opacity.set(
        withRepeat(withTiming(0, { duration: GLOW_DURATION_MS / FADE_COUNT }), FADE_COUNT, true),
      );
    }
    const timeoutId = setTimeout(() => setIsVisible(false), GLOW_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isMotionReduced, opacity]);

  if (!isVisible) {
    return null;
  }
  return (
    <Animated.View
      testID="personal-best-glow"
      style={[
        StyleSheet.absoluteFill,
        { boxShadow: `inset 0 0 8px 2px ${colors.gold}` },
        animatedStyle,
      ]}
    />
  );
}
