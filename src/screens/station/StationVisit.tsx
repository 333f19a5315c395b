import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MarkConfirmation } from '../../components/marks/MarkConfirmation';
import { MarkPhotoStep } from '../../components/marks/MarkPhotoStep';
import { MarkRefusal } from '../../components/marks/MarkRefusal';
import { TimedResult } from '../../components/marks/TimedResult';
import { Typography } from '../../components/text/Typography';
import { useDateFormat } from '../../hooks/useDateFormat';
import type { OrgSettings } from '../../redux/api';
import type { MarkChoice, MarkType } from '../../services/marks/mark-rules';
import type { StationProfile } from '../../services/station/station-binding';
import type { VerifiedEmployee } from '../../services/station/station-clocking';
import type { StationSession } from '../../services/station/station-session';
import { CodeStep } from './CodeStep';
import { NewPinStep } from './NewPinStep';
import { PinStep, type PinPurpose } from './PinStep';

type Step =
  | { name: 'code' }
  | { name: 'pin'; code: string }
  | { name: 'photo'; employee: VerifiedEmployee; nextType: MarkType }
  | {
      name: 'confirmed';
      employeeName: string;
      type: MarkType;
      at: string;
      isQueued: boolean;
    }
  | { name: 'refused'; code: string }
  | { name: 'newPin'; employee: VerifiedEmployee }
  | { name: 'pinChanged' };

export interface StationProps {
  session: StationSession;
  profile: StationProfile;
  org: OrgSettings;
}

interface StationVisitProps extends StationProps {
  onActivity(): void;
  onFinish(): void;
}

/** One person's steps, from their code to the result. */
export function StationVisit({
  session,
  profile,
  org,
  onActivity,
  onFinish,
}: StationVisitProps): ReactElement {
  const { t } = useTranslation('station');
  const { formatTime } = useDateFormat(org.timeZone);
  const [step, setStep] = useState<Step>({ name: 'code' });
  const { clocking, queue } = session;

  async function handleAcceptedPin(
    employee: VerifiedEmployee,
    purpose: PinPurpose,
  ): Promise<void> {
    if (purpose === 'changePin') {
      setStep({ name: 'newPin', employee });
      return;
    }
    const { type, isDuplicate } = await clocking.getNextMark(employee.id, org);
    setStep(
      isDuplicate
        ? { name: 'refused', code: 'already_marked' }
        : { name: 'photo', employee, nextType: type },
    );
  }

  async function recordMark(
    employee: VerifiedEmployee,
    choice: MarkChoice,
    photoUri: string,
  ): Promise<void> {
    onActivity();
    const outcome = await clocking.recordMark(employee, choice, photoUri);
    setStep(
      outcome.kind === 'confirmed'
        ? { ...outcome, name: 'confirmed', employeeName: employee.name }
        : { name: 'refused', code: outcome.code },
    );
  }

  switch (step.name) {
    case 'code':
      return (
        <CodeStep
          profile={profile}
          org={org}
          queue={queue}
          onSubmit={code => setStep({ name: 'pin', code })}
          onActivity={onActivity}
        />
      );
    case 'pin':
      return (
        <PinStep
          session={session}
          code={step.code}
          orgName={org.name}
          onAccepted={handleAcceptedPin}
          onRefused={code => setStep({ name: 'refused', code })}
          onActivity={onActivity}
          onBack={onFinish}
        />
      );
    case 'photo':
      return (
        <MarkPhotoStep
          employeeName={step.employee.name}
          nextType={step.nextType}
          canSwitchType={org.overnightEnabled}
          onCaptured={(choice, uri) => recordMark(step.employee, choice, uri)}
          onBack={onFinish}
        />
      );
    case 'confirmed':
      return (
        <MarkConfirmation
          type={step.type}
          employeeName={step.employeeName}
          time={formatTime(step.at)}
          siteName={profile.siteName}
          isQueued={step.isQueued}
          onDone={onFinish}
        />
      );
    case 'refused':
      return <MarkRefusal code={step.code} onDone={onFinish} />;
    case 'newPin':
      return (
        <NewPinStep
          employeeName={step.employee.name}
          onSubmit={async newPin => {
            await clocking.changePin(step.employee, newPin);
            setStep({ name: 'pinChanged' });
          }}
          onActivity={onActivity}
          onBack={onFinish}
        />
      );
    case 'pinChanged':
      return (
        <TimedResult
          icon={KeyRound}
          tone="success"
          announcement={t('changePin.done')}
          onDone={onFinish}
        >
          <Typography role="heading" variant="title" align="center">
            {t('changePin.done')}
          </Typography>
          <Typography color="textSecondary" align="center">
            {t('changePin.doneDescription')}
          </Typography>
        </TimedResult>
      );
  }
}
