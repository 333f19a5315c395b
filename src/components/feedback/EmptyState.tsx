import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing, type Tone } from '../../themes';
import type { IconComponent } from '../images/Icon';
import { IconCircle } from '../images/IconCircle';
import { Typography } from '../text/Typography';

/** In a shorter window the icon shrinks, to keep the buttons above the fold. */
const minTallWindowHeight = 700;

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  description?: string;
  tone?: Tone;
  /** The buttons that lead out of this state. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  description,
  tone,
  children,
}: EmptyStateProps): ReactElement {
  const isLargeText = useIsLargeText();
  const isTallWindow = useWindowDimensions().height >= minTallWindowHeight;
  const iconSize = isTallWindow && !isLargeText ? 80 : 56;
  return (
    <View style={styles.container}>
      <IconCircle icon={icon} size={iconSize} tone={tone} />
      <View style={styles.texts}>
        <Typography role="heading" variant="heading" align="center">
          {title}
        </Typography>
        {description ? (
          <Typography color="textSecondary" align="center">
            {description}
          </Typography>
        ) : null}
      </View>
      {children && (
        <View style={[styles.actions, !isLargeText && styles.narrowActions]}>
          {children}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
  texts: { gap: spacing.sm, width: '100%', maxWidth: 340 },
  actions: { gap: spacing.md, width: '100%', marginTop: spacing.sm },
  narrowActions: { maxWidth: 280 },
});
