import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../themes';
import {
  findRangeError,
  getPresetRange,
  maxRangeDayCount,
  rangePresets,
  type DateRange,
} from '../../utils/dateRange';
import { Button } from '../buttons/Button';
import { Chip } from '../buttons/Chip';
import { DateField } from '../inputs/DateField';
import { FieldFrame } from '../inputs/FieldFrame';
import { Sheet } from './Sheet';

interface DateRangeSheetProps {
  range: DateRange;
  onSelect(range: DateRange): void;
  onClose(): void;
}

/** Picks a preset or any range of at most `maxRangeDayCount` days, then closes. */
export function DateRangeSheet({
  range,
  onSelect,
  onClose,
}: DateRangeSheetProps): ReactElement {
  const { t } = useTranslation(['reports', 'errors']);
  const { toMoment, formatIsoDate } = useDateFormat();
  const today = useToday();
  const { weekStartDay } = useAccount().org;
  const [draft, setDraft] = useState(range);
  const errorCode = findRangeError(draft);

  function selectRange(selectedRange: DateRange): void {
    onClose();
    onSelect(selectedRange);
  }

  return (
    <Sheet title={t('range.title')} onClose={onClose}>
      <View style={styles.presets}>
        {rangePresets.map(preset => {
          const { from, to } = getPresetRange(preset, today, weekStartDay);
          return (
            <Chip
              key={preset}
              label={t(`range.presets.${preset}`)}
              isSelected={from === draft.from && to === draft.to}
              onPress={() => selectRange({ from, to })}
            />
          );
        })}
      </View>
      <FieldFrame
        hint={t('range.limit', { dayCount: maxRangeDayCount })}
        error={errorCode && t(`errors:${errorCode}`)}
      >
        {(['from', 'to'] as const).map(bound => (
          <DateField
            key={bound}
            mode="date"
            label={t(`range.${bound}`)}
            value={toMoment(draft[bound]).toDate()}
            maximumDate={toMoment(today).endOf('day').toDate()}
            onChange={date =>
              setDraft({ ...draft, [bound]: formatIsoDate(date) })
            }
          />
        ))}
      </FieldFrame>
      <Button
        label={t('range.apply')}
        isDisabled={errorCode !== undefined}
        onPress={() => selectRange(draft)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
