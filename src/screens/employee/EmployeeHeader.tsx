import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Avatar } from '../../components/images/Avatar';
import { SyncIndicator } from '../../components/marks/SyncIndicator';
import { Typography } from '../../components/text/Typography';
import { useDateFormat } from '../../hooks/useDateFormat';
import { usePhotoSource } from '../../hooks/usePhotoSource';
import { useSiteName } from '../../hooks/useSiteName';
import { sizes, spacing, useThemeColors } from '../../themes';
import { joinDetails } from '../../utils/joinDetails';
import { useAttendance } from './AttendanceProvider';

/** The avatar, which opens the profile, with the date, the last mark and the sync state. */
export function EmployeeHeader(): ReactElement {
  const { t } = useTranslation('employee');
  const colors = useThemeColors();
  const navigation = useNavigation();
  const { formatLongDate, formatTime } = useDateFormat();
  const { employee, today, workday, recent, queue } = useAttendance();
  const photo = usePhotoSource(employee.photoRef);
  const lastMark = workday.marks.at(-1);
  const siteName = useSiteName(lastMark?.siteId ?? employee.siteId);

  function describeStatus(): string {
    if (lastMark) {
      return joinDetails(
        t(`since.${lastMark.type}`, { time: formatTime(lastMark.at) }),
        siteName,
      );
    }
    return recent ? t('status.none') : employee.name;
  }

  return (
    <View style={[styles.header, { borderColor: colors.border }]}>
      <Touchable
        aria-label={t('profile.title')}
        android_ripple={null}
        onPress={() => navigation.navigate('Profile')}
        style={styles.avatar}
      >
        <Avatar
          name={employee.name}
          photo={photo}
          status={workday.nextType === 'out' ? 'in' : 'out'}
        />
      </Touchable>
      <View style={styles.texts}>
        <Typography
          role="heading"
          variant="bodyStrong"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {formatLongDate(today)}
        </Typography>
        <Typography
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
        >
          {describeStatus()}
        </Typography>
      </View>
      <SyncIndicator queue={queue} isCompact />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: sizes.gutter,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
  },
  avatar: {
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    overflow: 'visible',
  },
  texts: { flex: 1 },
});
