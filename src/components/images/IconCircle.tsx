import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, toneColors, useThemeColors, type Tone } from '../../themes';
import { Icon, type IconComponent } from './Icon';

interface IconCircleProps {
  icon: IconComponent;
  size?: number;
  tone?: Tone;
}

export function IconCircle({
  icon,
  size = 44,
  tone = 'neutral',
}: IconCircleProps): ReactElement {
  const colors = useThemeColors();
  const isNeutral = tone === 'neutral';
  const backgroundColor =
    colors[isNeutral ? 'avatar' : toneColors[tone].surface];
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor }]}
    >
      <Icon
        icon={icon}
        size={Math.round(size * 0.45)}
        color={isNeutral ? 'text' : toneColors[tone].text}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
