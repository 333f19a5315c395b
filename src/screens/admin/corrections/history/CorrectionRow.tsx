import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../../components/buttons/Touchable';
import { IconCircle } from '../../../../components/images/IconCircle';
import { RowTitle } from '../../../../components/text/RowTitle';
import { Typography } from '../../../../components/text/Typography';
import { useDateFormat } from '../../../../hooks/useDateFormat';
import { useIsLargeText } from '../../../../hooks/useIsLargeText';
import type { Correction } from '../../../../redux/api';
import { sizes, spacing } from '../../../../themes';

const appearances = {
  add: { icon: Plus, tone: 'success' },
  accept: { icon: Check, tone: 'success' },
  change_time: { icon: Clock, tone: 'warning' },
  void: { icon: Ban, tone: 'danger' },
} as const;

interface CorrectionRowProps {
  correction: Correction;
  /** For a list of several employees' corrections; the row then names the employee. */
  onPress?(correction: Correction): void;
}

/** What a correction changed, why, and who made it. */
export function CorrectionRow({
  correction,
  onPress,
}: CorrectionRowProps): ReactElement {
  const { action, mark, previousAt, reason, author, createdAt } = correction;
  const { t } = useTranslation(['corrections', 'markRow']);
  const { formatTime, formatDateTime, formatIsoDate } = useDateFormat();
  const isLargeText = useIsLargeText();
  const formatMarkTime = (at: string): string =>
    formatIsoDate(at) === mark.workDate ? formatTime(at) : formatDateTime(at);
  const change = t(`history.${action}`, {
    type: t(`markRow:types.${mark.type}`),
    time: formatMarkTime(mark.at),
    previousTime: previousAt && formatMarkTime(previousAt),
  });

  const content = (
    <>
      {!isLargeText && <IconCircle {...appearances[action]} size={40} />}
      <View style={styles.texts}>
        {onPress && <EmployeeLine correction={correction} />}
        <Typography variant={onPress ? 'label' : 'bodyStrong'}>
          {change}
        </Typography>
        {reason && <Typography variant="caption">“{reason}”</Typography>}
        <View style={styles.attribution}>
          <Typography
            variant="caption"
            color="textSecondary"
            style={styles.author}
          >
            {author}
          </Typography>
          <Typography variant="caption" color="textSecondary">
            {formatDateTime(createdAt)}
          </Typography>
        </View>
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress(correction)} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

function EmployeeLine({
  correction,
}: {
  correction: Correction;
}): ReactElement {
  const { formatShortDate } = useDateFormat();
  return (
    <View style={styles.employeeLine}>
      <RowTitle style={styles.texts}>{correction.mark.employeeName}</RowTitle>
      <Typography variant="caption" color="textSecondary">
        {formatShortDate(correction.mark.workDate)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  attribution: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
  },
  author: { maxWidth: '100%' },
  employeeLine: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.sm,
  },
});
