import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Logo } from '../../components/images/Logo';
import { Typography } from '../../components/text/Typography';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { sizes, spacing } from '../../themes';

const longPressActions = [{ name: 'longpress' }];

interface StationHeaderProps {
  siteName: string;
  onLongPress(): void;
  children?: ReactNode;
}

export function StationHeader({
  siteName,
  onLongPress,
  children,
}: StationHeaderProps): ReactElement {
  const { t } = useTranslation('station');
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.header, isLargeText && styles.wrapping]}>
      <Touchable
        aria-label={siteName}
        accessibilityHint={t('exit.hint')}
        accessibilityActions={longPressActions}
        android_ripple={null}
        onAccessibilityAction={onLongPress}
        onLongPress={onLongPress}
        style={styles.site}
      >
        <Logo size={28} />
        <Typography
          variant="bodyStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.name}
        >
          {siteName}
        </Typography>
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: sizes.gutter,
  },
  wrapping: { flexWrap: 'wrap' },
  site: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  name: { flexShrink: 1 },
});
