import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Typography } from '../../../components/text/Typography';
import { spacing } from '../../../themes';

interface FactRowProps {
  label: string;
  value: string;
  isWarning?: boolean;
}

export function FactRow({
  label,
  value,
  isWarning = false,
}: FactRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Typography color="textSecondary" style={styles.label}>
        {label}
      </Typography>
      <Typography
        color={isWarning ? 'warning' : 'text'}
        align="right"
        style={styles.value}
      >
        {value}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg },
  label: { maxWidth: '55%' },
  value: { flex: 1 },
});
