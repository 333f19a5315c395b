import {
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { usePlatform } from '../../platform/PlatformContext';
import {
  radii,
  sizes,
  spacing,
  useThemeColors,
  type ColorName,
} from '../../themes';
import { Glow } from '../images/Glow';
import { Icon, type IconComponent } from '../images/Icon';
import { Screen } from '../layout/Screen';
import { ScrollContent } from '../layout/ScrollContent';

export const resultDurationMs = 3_000;
const progressWidth = 170;

const toneFills = {
  success: 'primary',
  warning: 'warningFill',
  danger: 'danger',
} as const satisfies Record<string, ColorName>;

export type ResultTone = keyof typeof toneFills;

interface TimedResultProps {
  icon: IconComponent;
  tone: ResultTone;
  /** What a screen reader says. */
  announcement: string;
  onDone(): void;
  children: ReactNode;
}

/** A whole screen that shows a result for three seconds, with a haptic signal. */
export function TimedResult({
  icon,
  tone,
  announcement,
  onDone,
  children,
}: TimedResultProps): ReactElement {
  const colors = useThemeColors();
  const { haptics } = usePlatform();
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(0.7);
  const progress = useSharedValue(0);
  const [ringTop, setRingTop] = useState(0);
  const fill = colors[toneFills[tone]];
  const textWidth = Math.min(420, width - 2 * sizes.gutter);
  const ringSize = Math.min(176, Math.round(Math.min(width, height) * 0.44));
  // The scroll view would cut off a glow that reached above its content.
  const glowSize = Math.min(ringSize * 3, ringSize + 2 * ringTop);

  const startResult = useEffectEvent(() => {
    haptics.trigger(tone === 'success' ? 'success' : 'error');
    AccessibilityInfo.announceForAccessibility(announcement);
    scale.value = withSpring(1, { duration: 350, dampingRatio: 0.6 });
    progress.value = withTiming(1, {
      duration: resultDurationMs,
      easing: Easing.linear,
    });
  });
  const finishResult = useEffectEvent(onDone);
  useEffect(() => {
    startResult();
    const timer = setTimeout(() => finishResult(), resultDurationMs);
    return () => clearTimeout(timer);
  }, []);

  const ringStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.value }],
  }));
  const progressStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (progress.value - 1) * progressWidth }],
  }));

  return (
    <Screen isFullWidth>
      <ScrollContent
        contentContainerStyle={[styles.content, width > height && styles.row]}
      >
        <View onLayout={event => setRingTop(event.nativeEvent.layout.y)}>
          <Glow color={toneFills[tone]} size={glowSize} />
          <Animated.View
            style={[
              styles.ring,
              { width: ringSize, height: ringSize, borderColor: fill },
              ringStyle,
            ]}
          >
            <View style={[styles.disc, { backgroundColor: fill }]}>
              <Icon
                icon={icon}
                size={ringSize / 2}
                strokeWidth={2.5}
                color={tone === 'danger' ? 'background' : 'onPrimary'}
              />
            </View>
          </Animated.View>
        </View>
        <View style={[styles.texts, { maxWidth: textWidth }]}>{children}</View>
      </ScrollContent>
      <View style={[styles.track, { backgroundColor: colors.border }]}>
        <Animated.View
          style={[styles.progress, { backgroundColor: fill }, progressStyle]}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
  row: { flexDirection: 'row', gap: spacing.xxl * 2 },
  ring: { padding: spacing.sm, borderWidth: 3, borderRadius: radii.pill },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  texts: {
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.sm,
  },
  track: {
    alignSelf: 'center',
    width: progressWidth,
    height: 6,
    marginBottom: spacing.xxl,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  progress: { flex: 1, borderRadius: radii.pill },
});
