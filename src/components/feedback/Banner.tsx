import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  radii,
  sizes,
  spacing,
  toneColors,
  useThemeColors,
  type Tone,
} from '../../themes';
import { Touchable } from '../buttons/Touchable';
import { Icon, type IconComponent } from '../images/Icon';
import { Typography } from '../text/Typography';

const toneIcons: Record<Tone, IconComponent> = {
  neutral: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconComponent;
  /** Names what `onPress` does; a chevron is shown without it. */
  actionLabel?: string;
  onPress?(): void;
}

export function Banner({
  message,
  tone = 'neutral',
  icon = toneIcons[tone],
  actionLabel,
  onPress,
}: BannerProps): ReactElement {
  const colors = useThemeColors();
  const isError = tone === 'danger';
  const style = [
    styles.banner,
    { backgroundColor: isError ? colors.dangerSurface : colors.card },
  ];
  const content = (
    <>
      <Icon icon={icon} color={toneColors[tone].text} />
      <Typography style={styles.message}>{message}</Typography>
    </>
  );
  if (!onPress) {
    return (
      <View role={isError ? 'alert' : undefined} style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
      {actionLabel ? (
        <Typography variant="label" color="success">
          {actionLabel}
        </Typography>
      ) : (
        <Icon icon={ChevronRight} color="textSecondary" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  message: { flex: 1, fontSize: 15 },
});
