import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, Path } from 'react-native-svg';
import { useThemeColors, type ColorName } from '../../themes';

const aspectRatio = 0.76;
const maxWidth = 420;
const ringWidth = 4;
/** From the outer edge of the ring to the camera picture. */
const pictureInset = 8;

interface FaceFrameProps {
  ringColor: ColorName;
  children: ReactNode;
}

/** The largest oval that fits. A mask cuts it out, because Android cannot clip a camera surface. */
export function FaceFrame({
  ringColor,
  children,
}: FaceFrameProps): ReactElement {
  const colors = useThemeColors();
  const [area, setArea] = useState({ width: 0, height: 0 });
  const width = Math.floor(
    Math.min(area.width, area.height * aspectRatio, maxWidth),
  );
  const height = Math.floor(width / aspectRatio);
  const radiusX = width / 2 - pictureInset;
  const radiusY = height / 2 - pictureInset;
  const arc = `A${radiusX} ${radiusY} 0 0 0`;
  const centerY = height / 2;
  const mask = `M0 0H${width}V${height}H0Z M${pictureInset} ${centerY} ${arc} ${
    width - pictureInset
  } ${centerY} ${arc} ${pictureInset} ${centerY}Z`;

  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
    >
      <View style={[styles.frame, { width, height }]}>
        <View style={[styles.picture, { backgroundColor: colors.input }]}>
          {children}
        </View>
        {radiusX > 0 && (
          <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
            <Path d={mask} fill={colors.background} fillRule="evenodd" />
            <Ellipse
              cx={width / 2}
              cy={centerY}
              rx={(width - ringWidth) / 2}
              ry={(height - ringWidth) / 2}
              fill="none"
              stroke={colors[ringColor]}
              strokeWidth={ringWidth}
            />
          </Svg>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'center',
  },
  frame: { position: 'absolute' },
  picture: { flex: 1, margin: pictureInset, overflow: 'hidden' },
});
