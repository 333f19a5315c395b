import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryContent } from '../../../components/layout/QueryContent';
import { Screen } from '../../../components/layout/Screen';
import { TitleBar } from '../../../components/layout/TitleBar';
import type { ScreenProps } from '../../../navigation/types';
import { useListShiftsQuery } from '../../../redux/api';
import { ShiftCard } from './ShiftCard';

export function ShiftsScreen({
  navigation,
}: ScreenProps<'Shifts'>): ReactElement {
  const { t } = useTranslation('shifts');
  const query = useListShiftsQuery();

  return (
    <Screen
      footer={
        query.data && (
          <Button
            label={t('form.addTitle')}
            icon={Plus}
            onPress={() => navigation.navigate('ShiftForm')}
          />
        )
      }
    >
      <TitleBar title={t('title')} onBack={navigation.goBack} />
      <QueryContent query={query}>
        {({ items }) => (
          <>
            {items.length === 0 && (
              <EmptyState
                icon={CalendarClock}
                title={t('empty.title')}
                description={t('empty.description')}
              />
            )}
            {items.map(shift => (
              <ShiftCard key={shift.id} shift={shift} />
            ))}
            {items.some(shift => shift.employeeCount > 0) && (
              <Button
                label={t('assign.clearTitle')}
                variant="link"
                onPress={() => navigation.navigate('AssignShift')}
              />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
