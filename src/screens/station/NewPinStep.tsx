import Joi from 'joi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '../../components/buttons/SubmitButton';
import { DigitsField } from '../../components/inputs/DigitsField';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TitleBar } from '../../components/layout/TitleBar';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { pinSchema } from '../../utils/fieldSchemas';

interface NewPinValues {
  newPin: string;
  repeatedPin: string;
}

const schema = Joi.object<NewPinValues>({
  newPin: pinSchema.required(),
  repeatedPin: Joi.any().valid(Joi.ref('newPin')),
});

interface NewPinStepProps {
  employeeName: string;
  /** Rejects to show an error. */
  onSubmit(newPin: string): Promise<void>;
  onActivity(): void;
  onBack(): void;
}

export function NewPinStep({
  employeeName,
  onSubmit,
  onActivity,
  onBack,
}: NewPinStepProps): ReactElement {
  const { t } = useTranslation('station');
  const form = useValidatedForm({
    schema,
    defaultValues: { newPin: '', repeatedPin: '' },
    onSubmit: ({ newPin }) => {
      onActivity();
      return onSubmit(newPin);
    },
  });
  const { errors, isSubmitted } = form.formState;

  function changeField(name: keyof NewPinValues, digits: string): void {
    onActivity();
    form.setValue(name, digits, { shouldValidate: isSubmitted });
  }

  return (
    <Screen footer={<SubmitButton form={form} label={t('changePin.save')} />}>
      <TitleBar
        title={t('changePin.action')}
        subtitle={employeeName}
        onBack={onBack}
      />
      <ScrollContent>
        <DigitsField
          label={t('changePin.newPin')}
          hint={t('changePin.hint')}
          error={errors.newPin?.message}
          isSecret
          autoFocus
          onChangeText={digits => changeField('newPin', digits)}
        />
        <DigitsField
          label={t('changePin.repeatedPin')}
          error={errors.repeatedPin && t('changePin.mismatch')}
          isSecret
          onChangeText={digits => changeField('repeatedPin', digits)}
        />
      </ScrollContent>
    </Screen>
  );
}
