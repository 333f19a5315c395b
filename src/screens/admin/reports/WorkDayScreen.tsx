import Plus from 'lucide-react-native/icons/plus';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { IconButton } from '../../../components/buttons/IconButton';
import { Banner } from '../../../components/feedback/Banner';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { RetryBanner } from '../../../components/feedback/RetryBanner';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { Card } from '../../../components/layout/Card';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { Section } from '../../../components/layout/Section';
import { TitleBar } from '../../../components/layout/TitleBar';
import { MarkRow } from '../../../components/lists/MarkRow';
import { PullToRefresh } from '../../../components/lists/PullToRefresh';
import { useAccount } from '../../../hooks/useAccount';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import type { ScreenProps } from '../../../navigation/types';
import type { Mark } from '../../../redux/api';
import { proposeNextMark } from '../../../services/corrections/propose-next-mark';
import { CorrectionRow } from '../corrections/history/CorrectionRow';
import { MarkActionsSheet } from '../corrections/MarkActionsSheet';
import { OvernightRow } from '../settings/OvernightRow';
import { DayHoursCard } from './DayHoursCard';
import { getDayFaults } from './dayFaults';
import { useWorkDay, type WorkDayDetails } from './useWorkDay';

/** One employee's work date: its hours, faults, marks and corrections. */
export function WorkDayScreen({
  navigation,
  route,
}: ScreenProps<'WorkDay'>): ReactElement {
  const { employeeId, employeeName, workDate } = route.params;
  const { t } = useTranslation(['reports', 'corrections']);
  const getErrorMessage = useErrorMessage();
  const { formatLongDate } = useDateFormat();
  const { org } = useAccount();
  const { details, error, refetch } = useWorkDay(employeeId, workDate);

  function addMark({ day }: WorkDayDetails): void {
    navigation.navigate('CorrectMark', {
      action: 'add',
      employee: { id: employeeId, name: employeeName },
      ...proposeNextMark(day, org, new Date()),
    });
  }

  function renderContent(): ReactElement {
    if (!details) {
      return error ? (
        <ErrorState message={getErrorMessage(error)} onRetry={refetch} />
      ) : (
        <Skeleton cardHeights={[124]} rowCount={2} />
      );
    }
    return (
      <ScrollContent refreshControl={<PullToRefresh onRefresh={refetch} />}>
        {error !== undefined && (
          <RetryBanner message={getErrorMessage(error)} onRetry={refetch} />
        )}
        <DaySections {...details} />
      </ScrollContent>
    );
  }

  return (
    <Screen
      footer={
        details && (
          <Button
            label={t('corrections:actions.add')}
            icon={Plus}
            onPress={() => addMark(details)}
          />
        )
      }
    >
      <TitleBar
        title={employeeName}
        subtitle={formatLongDate(workDate)}
        onBack={navigation.goBack}
        actions={
          <IconButton
            icon={User}
            label={t('day.openEmployee')}
            onPress={() =>
              navigation.navigate('EmployeeDetail', { employeeId })
            }
          />
        }
      />
      {renderContent()}
    </Screen>
  );
}

function DaySections({
  day,
  marks,
  corrections,
}: WorkDayDetails): ReactElement {
  const { t } = useTranslation('reports');
  const { overnightEnabled } = useAccount().org;
  const [openMark, setOpenMark] = useState<Mark>();
  const faults = getDayFaults(day);

  return (
    <>
      <DayHoursCard day={day} />
      {faults.map(fault => (
        <Banner
          key={fault}
          tone="warning"
          message={t(`faults.${fault}.explanation`)}
        />
      ))}
      {faults.includes('long_interval') && !overnightEnabled && (
        <Section title={t('day.overnightQuestion')}>
          <Card isList>
            <OvernightRow />
          </Card>
        </Section>
      )}
      {marks.length > 0 && (
        <Section title={t('day.marks')} detail={t('day.marksHint')}>
          <Card isList>
            {marks.map(mark => (
              <MarkRow key={mark.id} mark={mark} onPress={setOpenMark} />
            ))}
          </Card>
        </Section>
      )}
      {corrections.length > 0 && (
        <Section title={t('day.corrections')}>
          <Card isList>
            {corrections.map(correction => (
              <CorrectionRow key={correction.id} correction={correction} />
            ))}
          </Card>
        </Section>
      )}
      {openMark && (
        <MarkActionsSheet
          mark={openMark}
          onClose={() => setOpenMark(undefined)}
        />
      )}
    </>
  );
}
