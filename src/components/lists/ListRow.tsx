import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { sizes, spacing, type ColorName } from '../../themes';
import { Touchable, type TouchableProps } from '../buttons/Touchable';
import { Icon, type IconComponent } from '../images/Icon';
import { RowTitle } from '../text/RowTitle';
import { Typography } from '../text/Typography';

export interface ListRowProps
  extends Pick<TouchableProps, 'role' | 'aria-checked' | 'disabled'> {
  title: string;
  subtitle?: string;
  /** The current value of a setting, shown at the end of the row. */
  value?: string;
  icon?: IconComponent;
  color?: ColorName;
  leading?: ReactNode;
  /** A badge in place of the chevron; it moves below the titles with large text. */
  status?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  color = 'text',
  leading,
  status,
  trailing,
  onPress,
  ...touchableProps
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {icon && <Icon icon={icon} color={color} />}
      {leading}
      <View style={styles.titles}>
        <View style={styles.line}>
          <RowTitle color={color} style={styles.text}>
            {title}
          </RowTitle>
          {value ? (
            <RowTitle variant="body" color="textSecondary" style={styles.text}>
              {value}
            </RowTitle>
          ) : null}
        </View>
        {subtitle ? (
          <Typography variant="caption" color="textSecondary">
            {subtitle}
          </Typography>
        ) : null}
        {isLargeText && status && <View style={styles.status}>{status}</View>}
      </View>
      {!isLargeText && status}
      {trailing}
      {onPress && !status && trailing === undefined && (
        <Icon icon={ChevronRight} color="textSecondary" />
      )}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable onPress={() => onPress()} style={styles.row} {...touchableProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: sizes.gutter,
    paddingVertical: 9,
  },
  titles: { flex: 1 },
  // A value that does not fit beside the title moves below it.
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { flexShrink: 1 },
  status: { alignItems: 'flex-start', marginTop: spacing.xs },
});
