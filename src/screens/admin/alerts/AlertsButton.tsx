import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { useGetAlertSummaryQuery } from '../../../redux/api';
import { radii, useThemeColors } from '../../../themes';

/** The bell on Live, which appears once an alert is turned on for the app. */
export function AlertsButton(): ReactElement | null {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const colors = useThemeColors();
  const { data: summary } = useGetAlertSummaryQuery();

  if (!summary?.isEnabled) {
    return null;
  }
  const { unreadCount } = summary;
  const dotColors = {
    backgroundColor: colors.statusAbsent,
    borderColor: colors.background,
  };
  return (
    <View>
      <IconButton
        icon={Bell}
        label={
          unreadCount > 0
            ? t('titleWithUnread', { count: unreadCount })
            : t('title')
        }
        onPress={() => navigation.navigate('Alerts')}
      />
      {unreadCount > 0 && <View style={[styles.dot, dotColors]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: 9,
    right: 10,
    width: 14,
    height: 14,
    borderWidth: 2,
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
});
