import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../themes';
import type { IconComponent } from '../images/Icon';
import { IconCircle } from '../images/IconCircle';
import { Typography } from '../text/Typography';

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
  return (
    <View style={styles.container}>
      <IconCircle icon={icon} size={80} tone={tone} />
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
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  texts: { gap: spacing.sm, width: '100%', maxWidth: 340 },
  actions: {
    gap: spacing.md,
    width: '100%',
    maxWidth: 280,
    marginTop: spacing.sm,
  },
});
