import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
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
  const isLargeText = useIsLargeText();
  const isError = tone === 'danger';
  const style = [
    styles.banner,
    { backgroundColor: isError ? colors.dangerSurface : colors.card },
  ];
  const content = (
    <>
      <Icon icon={icon} color={toneColors[tone].text} />
      <View style={[styles.texts, !isLargeText && styles.textsInLine]}>
        <Typography style={styles.message}>{message}</Typography>
        {actionLabel ? (
          <Typography variant="label" color="success" style={styles.action}>
            {actionLabel}
          </Typography>
        ) : null}
      </View>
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
      {!actionLabel && <Icon icon={ChevronRight} color="textSecondary" />}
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
  texts: { flex: 1, columnGap: spacing.md },
  textsInLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  action: { flexShrink: 0 },
  message: { flexShrink: 1, minWidth: 0, fontSize: 15 },
});
