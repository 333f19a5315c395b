import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { useThemeColors, type ColorName } from '../../themes';

interface GlowProps {
  size?: number;
  color?: ColorName;
}

/** A radial gradient behind the centre of its parent. */
export function Glow({
  size = 520,
  color = 'primary',
}: GlowProps): ReactElement {
  const stopColor = useThemeColors()[color];
  const gradientId = useId();
  const radius = size / 2;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      <View>
        <Svg width={size} height={size}>
          <Defs>
            <RadialGradient id={gradientId}>
              <Stop offset={0} stopColor={stopColor} stopOpacity={0.2} />
              <Stop offset={1} stopColor={stopColor} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle
            cx={radius}
            cy={radius}
            r={radius}
            fill={`url(#${gradientId})`}
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
