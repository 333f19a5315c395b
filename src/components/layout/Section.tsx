import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../themes';
import { Typography } from '../text/Typography';

interface SectionProps {
  title: string;
  /** Shown opposite the title, e.g. a total. */
  detail?: string;
  children?: ReactNode;
}

export function Section({
  title,
  detail,
  children,
}: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Typography role="heading" variant="bodyStrong" style={styles.title}>
          {title}
        </Typography>
        {detail ? (
          <Typography variant="caption" color="textSecondary">
            {detail}
          </Typography>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
