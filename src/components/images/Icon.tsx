import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useThemeColors, type ColorName } from '../../themes';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
}

/** A decorative icon; the control around it carries the label. */
export function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
  strokeWidth = 1.75,
}: IconProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}
