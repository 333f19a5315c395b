import { useNavigation } from '@react-navigation/native';
import {
  useEffect,
  useEffectEvent,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ValidatedForm } from '../../hooks/useValidatedForm';
import { LeaveGuard } from '../app/LeaveGuard';
import { SubmitButton } from '../buttons/SubmitButton';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';
import { TitleBar, type TitleBarProps } from './TitleBar';

interface FormScreenProps<Values extends FieldValues>
  extends Omit<TitleBarProps, 'onBack'> {
  form: ValidatedForm<Values>;
  submitLabel: string;
  isDestructive?: boolean;
  /** Closes the screen without asking, once the form is saved. */
  isFinished: boolean;
  /** Navigates away from the finished form; the default goes back. */
  onFinished?(): void;
  children: ReactNode;
}

/** A form with its title and submit button, which asks before discarding changes. */
export function FormScreen<Values extends FieldValues>({
  form,
  submitLabel,
  isDestructive = false,
  isFinished,
  onFinished,
  children,
  ...titleProps
}: FormScreenProps<Values>): ReactElement {
  const { t } = useTranslation('common');
  const navigation = useNavigation();

  // An effect runs after the LeaveGuard is released, and never for a screen that has already closed.
  const leaveScreen = useEffectEvent(onFinished ?? navigation.goBack);
  useEffect(() => {
    if (isFinished) {
      leaveScreen();
    }
  }, [isFinished]);

  return (
    <Screen
      footer={
        <SubmitButton
          form={form}
          label={submitLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isDisabled={isFinished}
        />
      }
    >
      <TitleBar {...titleProps} onBack={navigation.goBack} />
      <ScrollContent>{children}</ScrollContent>
      <LeaveGuard
        isActive={form.isDirty && !isFinished}
        title={t('discard.title')}
        description={t('discard.description')}
        confirmLabel={t('discard.confirm')}
      />
    </Screen>
  );
}
