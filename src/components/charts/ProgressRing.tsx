import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { spacing, useThemeColors } from '../../themes';

const strokeWidth = 14;

interface ProgressRingProps {
  size: number;
  /** From 0 to 1; a greater value fills the ring. */
  progress: number;
  /** The figures in the centre, which state the progress for a screen reader. */
  children: ReactNode;
}

export function ProgressRing({
  size,
  progress,
  children,
}: ProgressRingProps): ReactElement {
  const colors = useThemeColors();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    fill: 'none',
    strokeWidth,
  };
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.input} />
          {progress > 0 && (
            <Circle
              {...circle}
              stroke={colors.primary}
              strokeLinecap="round"
              strokeDasharray={[
                Math.min(progress, 1) * circumference,
                circumference,
              ]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
  },
  drawing: {
    position: 'absolute',
    top: 0,
    left: 0,
    transform: [{ rotate: '-90deg' }],
  },
});
