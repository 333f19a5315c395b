import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Screen } from '../../components/layout/Screen';
import { TitleBar } from '../../components/layout/TitleBar';
import { Sheet } from '../../components/sheets/Sheet';
import { usePolledValue } from '../../hooks/usePolledValue';
import { usePlatform } from '../../platform/PlatformContext';
import { getStorageErrorCode } from '../../services/marks/storage-error';
import type { StationSession } from '../../services/station/station-session';
import type { VerifiedEmployee } from '../../services/station/station-clocking';
import { Keypad } from './Keypad';
import { KeypadLayout } from './KeypadLayout';
import { maxPinLength, minPinLength, PinPrompt } from './PinPrompt';
import { useKeypadEntry } from './useKeypadEntry';

export type PinPurpose = 'mark' | 'changePin';

interface PinStepProps {
  session: StationSession;
  code: string;
  orgName: string;
  onAccepted(employee: VerifiedEmployee, purpose: PinPurpose): Promise<void>;
  onRefused(code: string): void;
  onActivity(): void;
  onBack(): void;
}

export function PinStep({
  session: { clocking, queue },
  code,
  orgName,
  onAccepted,
  onRefused,
  onActivity,
  onBack,
}: PinStepProps): ReactElement {
  const { t } = useTranslation(['station', 'common']);
  const { haptics, crashReporter } = usePlatform();
  const [purpose, setPurpose] = useState<PinPurpose>('mark');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isVerifying, setIsVerifying] = useState(false);
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const lockedSeconds = usePolledValue(() =>
    Math.ceil(clocking.getLockoutRemainingMs(code) / 1000),
  );
  const { value, pressKey, clearValue } = useKeypadEntry({
    maxLength: maxPinLength,
    onSubmit: submitPin,
    onActivity,
  });

  function showError(message: string): void {
    haptics.trigger('error');
    AccessibilityInfo.announceForAccessibility(message);
    setErrorMessage(message);
  }

  async function submitPin(pin: string): Promise<void> {
    setErrorMessage(undefined);
    setIsVerifying(true);
    try {
      const result = await clocking.verifyPin(code, pin);
      if (result.kind === 'accepted') {
        await onAccepted(result.employee, purpose);
      } else if (result.kind === 'not_allowed') {
        onRefused('employee_not_allowed');
      } else if (result.kind === 'wrong') {
        showError(t('pin.wrong', { count: result.remainingAttemptCount }));
      }
    } catch (error) {
      // Both steps use only the phone's storage.
      crashReporter.captureError(error);
      onRefused(getStorageErrorCode(error));
    }
    clearValue();
    setIsVerifying(false);
  }

  function startPinChange(): void {
    onActivity();
    if (queue.status.getValue().isOffline) {
      showError(t('changePin.needsConnection'));
    } else {
      clearValue();
      setErrorMessage(undefined);
      setPurpose('changePin');
    }
  }

  return (
    <Screen isFullWidth>
      <TitleBar onBack={onBack} />
      <KeypadLayout
        display={
          <PinPrompt
            title={t(purpose === 'mark' ? 'pin.title' : 'pin.currentTitle')}
            code={code}
            digitCount={value.length}
            lockedSeconds={lockedSeconds}
            errorMessage={errorMessage}
          />
        }
        controls={
          <View style={styles.links}>
            <Button
              label={t('forgotPin.title')}
              variant="link"
              onPress={() => {
                onActivity();
                setIsHelpOpen(true);
              }}
            />
            {purpose === 'mark' && lockedSeconds === 0 && (
              <Button
                label={t('changePin.action')}
                variant="link"
                onPress={startPinChange}
              />
            )}
          </View>
        }
        keypad={
          <Keypad
            layout="pin"
            canSubmit={value.length >= minPinLength}
            isDisabled={isVerifying || lockedSeconds > 0}
            onKeyPress={pressKey}
          />
        }
      />
      {isHelpOpen && (
        <Sheet
          title={t('forgotPin.title')}
          description={t('forgotPin.description', { orgName })}
          onClose={() => setIsHelpOpen(false)}
        >
          <Button
            label={t('common:close')}
            onPress={() => setIsHelpOpen(false)}
          />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
