import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import { useDateFormat } from '../../hooks/useDateFormat';
import { listWeekdays } from '../../utils/weekdays';
import { Chip } from '../buttons/Chip';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

interface WeekdayFieldProps extends FieldFrameProps {
  selectedWeekdays: number[];
  onPress(weekday: number): void;
}

/** A chip for each ISO weekday, in the order of the organisation's week. */
export function WeekdayField({
  selectedWeekdays,
  onPress,
  ...frameProps
}: WeekdayFieldProps): ReactElement {
  const { formatWeekdayNumber } = useDateFormat();
  const { weekStartDay } = useAccount().org;
  return (
    <FieldFrame {...frameProps}>
      <View style={styles.chips}>
        {listWeekdays(weekStartDay).map(weekday => (
          <Chip
            key={weekday}
            isCompact
            label={formatWeekdayNumber(weekday)}
            isSelected={selectedWeekdays.includes(weekday)}
            onPress={() => onPress(weekday)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 3 },
});
