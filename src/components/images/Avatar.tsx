import type { ReactElement } from 'react';
import { Image, StyleSheet, View, type ImageURISource } from 'react-native';
import { radii, useThemeColors } from '../../themes';
import { getInitials } from '../../utils/getInitials';
import { Typography } from '../text/Typography';

const statusColors = {
  in: 'statusIn',
  out: 'statusOut',
  absent: 'statusAbsent',
} as const;

interface AvatarProps {
  name: string;
  size?: number;
  /** Covers the initials once it has loaded. */
  photo?: ImageURISource;
  status?: keyof typeof statusColors;
}

export function Avatar({
  name,
  size = 44,
  photo,
  status,
}: AvatarProps): ReactElement {
  const colors = useThemeColors();
  const dimensions = { width: size, height: size };
  return (
    <View
      aria-hidden
      style={[styles.circle, dimensions, { backgroundColor: colors.avatar }]}
    >
      <Typography
        variant="bodyStrong"
        allowFontScaling={false}
        style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Typography>
      {photo && <Image source={photo} style={[styles.photo, dimensions]} />}
      {status && (
        <View
          style={[
            styles.dot,
            {
              backgroundColor: colors[statusColors[status]],
              borderColor: colors.background,
            },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  photo: { position: 'absolute', borderRadius: radii.pill },
  dot: {
    position: 'absolute',
    right: -1,
    bottom: -1,
    width: 14,
    height: 14,
    borderWidth: 2,
    borderRadius: radii.pill,
  },
});
