import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useThemeColors } from '../../themes';

export function Logo({ size }: { size: number }): ReactElement {
  const colors = useThemeColors();
  const tile = {
    width: size,
    height: size,
    borderRadius: size / 4,
    backgroundColor: colors.primary,
  };
  return (
    <View aria-hidden style={[styles.tile, tile]}>
      <Svg width={size * 0.66} height={size * 0.66} viewBox="0 0 24 24">
        <Path
          d="M20.6 10.2A8.8 8.8 0 1 1 15.4 3.9M8 11.6l3.6 3.8L20.4 4.8"
          fill="none"
          stroke={colors.onPrimary}
          strokeWidth={2.4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
