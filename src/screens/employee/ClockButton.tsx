import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Icon } from '../../components/images/Icon';
import { Typography } from '../../components/text/Typography';
import { fonts, radii, useThemeColors } from '../../themes';
import { useAttendance } from './AttendanceProvider';

const buttonSize = 68;
const lockSize = 48;

/** The raised In/Out button, or a lock in its place when this phone may not mark. */
export function ClockButton(): ReactElement {
  const { t } = useTranslation('employee');
  const colors = useThemeColors();
  const navigation = useNavigation();
  const { workday, restriction } = useAttendance();
  const type = workday.nextType;
  const fill = type === 'in' ? colors.primary : colors.text;
  const label = t(`types.${type}`);

  if (restriction) {
    return (
      <View
        aria-hidden
        style={[styles.lock, { backgroundColor: colors.input }]}
      >
        <Icon icon={Lock} color="textSecondary" />
      </View>
    );
  }
  return (
    <Touchable
      aria-label={t(`clock.${type}`)}
      onPress={() => navigation.navigate('Clock')}
      style={[
        styles.ring,
        { borderColor: fill, backgroundColor: colors.background },
      ]}
    >
      <View style={[styles.disc, { backgroundColor: fill }]}>
        <Typography
          color={type === 'in' ? 'onPrimary' : 'background'}
          allowFontScaling={false}
          style={label.length > 4 ? styles.longLabel : styles.label}
        >
          {label}
        </Typography>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    top: -36,
    width: buttonSize,
    height: buttonSize,
    padding: 3,
    borderWidth: 3,
    borderRadius: radii.pill,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  label: { fontFamily: fonts.bold, fontSize: 19, lineHeight: 26 },
  longLabel: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 18 },
  lock: {
    top: -20,
    alignItems: 'center',
    justifyContent: 'center',
    width: lockSize,
    height: lockSize,
    marginHorizontal: (buttonSize - lockSize) / 2,
    borderRadius: radii.pill,
  },
});
