import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/buttons/Chip';
import { spacing } from '../../../themes';
import type { ShiftState } from './shiftState';

const filters = [
  { state: 'notArrived', color: 'danger' },
  { state: 'late', color: 'warning' },
  { state: 'dayOff', color: 'text' },
] as const;

interface ShiftStateChipsProps {
  /** The state of each employee at the selected site. */
  states: (ShiftState | undefined)[];
  selectedState: ShiftState | undefined;
  onSelect(state: ShiftState | undefined): void;
}

/** Counts that filter the list. Nothing is shown while all are zero. */
export function ShiftStateChips({
  states,
  selectedState,
  onSelect,
}: ShiftStateChipsProps): ReactElement | null {
  const { t } = useTranslation('shifts');
  const chips = filters
    .map(filter => ({
      ...filter,
      count: states.filter(state => state === filter.state).length,
    }))
    .filter(({ state, count }) => count > 0 || state === selectedState);
  if (chips.length === 0) {
    return null;
  }
  return (
    <View style={styles.chips}>
      {chips.map(({ state, color, count }) => (
        <Chip
          key={state}
          isCompact
          label={t(`live.counts.${state}`, { count })}
          color={color}
          isSelected={state === selectedState}
          onPress={() => onSelect(state === selectedState ? undefined : state)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginHorizontal: spacing.sm,
    marginBottom: -spacing.md,
    marginTop: -spacing.xs,
  },
});
