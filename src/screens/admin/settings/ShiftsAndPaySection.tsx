import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layout/Card';
import { Section } from '../../../components/layout/Section';
import { ListRow } from '../../../components/lists/ListRow';
import { useAccount } from '../../../hooks/useAccount';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { joinDetails } from '../../../utils/joinDetails';
import { OvertimeSheet, useOvertimeSummary } from '../payPeriods/OvertimeSheet';

export function ShiftsAndPaySection(): ReactElement {
  const { t } = useTranslation(['shifts', 'payPeriods']);
  const navigation = useNavigation();
  const { formatWeekdayNumber } = useDateFormat();
  const { weekStartDay } = useAccount().org;
  const overtimeSummary = useOvertimeSummary();
  const [isOvertimeOpen, setIsOvertimeOpen] = useState(false);

  return (
    <Section title={t('settings.section')}>
      <Card isList>
        <ListRow
          title={t('title')}
          subtitle={t('settings.subtitle')}
          icon={CalendarClock}
          onPress={() => navigation.navigate('Shifts')}
        />
        <ListRow
          title={t('payPeriods:overtime.title')}
          subtitle={joinDetails(
            t('payPeriods:overtime.weekStartsOn', {
              weekday: formatWeekdayNumber(weekStartDay),
            }),
            overtimeSummary,
          )}
          icon={Hourglass}
          onPress={() => setIsOvertimeOpen(true)}
        />
      </Card>
      {isOvertimeOpen && (
        <OvertimeSheet onClose={() => setIsOvertimeOpen(false)} />
      )}
    </Section>
  );
}
