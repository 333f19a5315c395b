import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../themes';
import { Typography } from '../text/Typography';

export interface FieldFrameProps {
  label?: string;
  hint?: string;
  error?: string;
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.frame}>
      {label ? <Typography variant="label">{label}</Typography> : null}
      {children}
      {error ? (
        <Typography role="alert" variant="caption" color="danger">
          {error}
        </Typography>
      ) : null}
      {hint && !error ? (
        <Typography variant="caption" color="textSecondary">
          {hint}
        </Typography>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: 6 } });

export const fieldStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.control,
  },
});
