import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TitleBar } from '../../components/layout/TitleBar';
import { MarkConfirmation } from '../../components/marks/MarkConfirmation';
import { MarkPhotoStep } from '../../components/marks/MarkPhotoStep';
import { MarkRefusal } from '../../components/marks/MarkRefusal';
import { useAccount } from '../../hooks/useAccount';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useSiteName } from '../../hooks/useSiteName';
import type { ScreenProps } from '../../navigation/types';
import { usePlatform } from '../../platform/PlatformContext';
import type { MarkOutcome } from '../../services/marks/mark-queue';
import {
  isDuplicateMark,
  type MarkChoice,
} from '../../services/marks/mark-rules';
import { useAttendance } from './AttendanceProvider';

/** The photo step of a mark from the employee's own phone, then its result. */
export function ClockScreen({
  navigation,
}: ScreenProps<'Clock'>): ReactElement {
  const { random } = usePlatform();
  const { org } = useAccount();
  const { formatTime } = useDateFormat();
  const { employee, workday, queue } = useAttendance();
  const siteName = useSiteName(employee.siteId);
  const lastMark = workday.marks.at(-1) ?? null;
  // The workday changes as soon as the mark is queued, while the photo step is still shown.
  const [nextType] = useState(workday.nextType);
  const [outcome, setOutcome] = useState<MarkOutcome | undefined>(() =>
    isDuplicateMark(
      { lastStoredMark: lastMark, queuedMarks: [] },
      new Date().toISOString(),
    )
      ? { kind: 'refused', code: 'already_marked' }
      : undefined,
  );

  async function recordMark(
    choice: MarkChoice,
    photoUri: string,
  ): Promise<void> {
    const mark = {
      ...choice,
      id: random.createUuid(),
      employeeId: employee.id,
      employeeName: employee.name,
      at: new Date().toISOString(),
      faceCount: 1,
      pinProof: null,
      deviceId: null,
    };
    setOutcome(await queue.recordMark(mark, photoUri, lastMark));
  }

  if (!outcome) {
    return (
      <MarkPhotoStep
        employeeName={employee.name}
        nextType={nextType}
        canSwitchType={org.overnightEnabled}
        onCaptured={recordMark}
        onBack={navigation.goBack}
      />
    );
  }
  if (outcome.kind === 'confirmed') {
    return (
      <MarkConfirmation
        type={outcome.type}
        employeeName={employee.name}
        time={formatTime(outcome.at)}
        siteName={siteName ?? org.name}
        isQueued={outcome.isQueued}
        onDone={navigation.goBack}
      />
    );
  }
  return outcome.code === 'clock_skew_exceeded' ? (
    <WrongClockNotice
      onRetry={() => setOutcome(undefined)}
      onBack={navigation.goBack}
    />
  ) : (
    <MarkRefusal code={outcome.code} onDone={navigation.goBack} />
  );
}

interface WrongClockNoticeProps {
  onRetry(): void;
  onBack(): void;
}

/** Unlike other refusals it stays open, because the remedy is in the phone's settings. */
function WrongClockNotice({
  onRetry,
  onBack,
}: WrongClockNoticeProps): ReactElement {
  const { t } = useTranslation(['employee', 'errors', 'common']);
  const { system } = usePlatform();
  return (
    <Screen>
      <TitleBar onBack={onBack} />
      <ScrollContent>
        <EmptyState
          icon={ClockAlert}
          tone="warning"
          title={t('errors:clock_skew_exceeded')}
          description={t('wrongClock.description')}
        >
          <Button
            label={t('wrongClock.openSettings')}
            onPress={system.openDateSettings}
          />
          <Button
            label={t('common:tryAgain')}
            variant="secondary"
            onPress={onRetry}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
