import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../themes';
import { IconButton } from '../buttons/IconButton';
import { Typography } from '../text/Typography';

/** The bar stays on screen above the content, so it grows less, as the system's own bars do. */
const maxFontScale = 1.4;

export interface TitleBarProps {
  title?: string;
  subtitle?: string;
  /** Without it the bar has the large title of a tab. */
  onBack?(): void;
  actions?: ReactNode;
}

export function TitleBar({
  title,
  subtitle,
  onBack,
  actions,
}: TitleBarProps): ReactElement {
  const { t } = useTranslation('common');
  return (
    <View style={[styles.bar, !onBack && styles.tabBar]}>
      {onBack && (
        <IconButton icon={ChevronLeft} label={t('back')} onPress={onBack} />
      )}
      <View style={[styles.titles, !actions && styles.titlesAtEdge]}>
        {title ? (
          <Typography
            role="heading"
            variant={onBack ? 'heading' : 'title'}
            numberOfLines={onBack ? 2 : 1}
            adjustsFontSizeToFit={!onBack}
            maxFontSizeMultiplier={maxFontScale}
          >
            {title}
          </Typography>
        ) : null}
        {subtitle ? (
          <Typography
            variant="caption"
            color="textSecondary"
            numberOfLines={2}
            maxFontSizeMultiplier={maxFontScale}
          >
            {subtitle}
          </Typography>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    padding: spacing.xs,
  },
  // Has room for a subtitle, so that the content does not move when one arrives.
  tabBar: {
    minHeight: 64,
    paddingLeft: sizes.gutter,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1 },
  titlesAtEdge: { paddingRight: spacing.md },
});
