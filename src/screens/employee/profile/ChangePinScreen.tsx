import Joi from 'joi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { Banner } from '../../../components/feedback/Banner';
import { useToast } from '../../../components/feedback/Toast';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { TitleBar } from '../../../components/layout/TitleBar';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import type { ScreenProps } from '../../../navigation/types';
import { useChangeOwnPinMutation } from '../../../redux/api';
import { pinSchema } from '../../../utils/fieldSchemas';
import { PinField, repeatedPinSchema } from '../PinField';

const defaultValues = { currentPin: '', pin: '', repeatedPin: '' };

const schema = Joi.object<typeof defaultValues>({
  currentPin: pinSchema,
  pin: pinSchema,
  repeatedPin: repeatedPinSchema,
});

export function ChangePinScreen({
  navigation,
}: ScreenProps<'ChangePin'>): ReactElement {
  const { t } = useTranslation(['employee', 'common']);
  const showToast = useToast();
  const [changePin] = useChangeOwnPinMutation();
  const form = useValidatedForm({
    schema,
    defaultValues,
    errorFields: { wrong_pin: 'currentPin' },
    onSubmit: async ({ currentPin, pin }) => {
      await changePin({
        changeOwnPinRequest: { currentPin, newPin: pin },
      }).unwrap();
      showToast(t('pin.changed'));
      navigation.goBack();
    },
  });

  return (
    <Screen
      footer={
        <>
          {form.submitError && (
            <Banner tone="danger" message={form.submitError} />
          )}
          <Button
            label={t('common:save')}
            isBusy={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      <TitleBar title={t('pin.change')} onBack={navigation.goBack} />
      <ScrollContent>
        <PinField
          control={form.control}
          name="currentPin"
          label={t('pin.current')}
          hint={t('pin.forgotten')}
        />
        <PinField
          control={form.control}
          name="pin"
          label={t('pin.new')}
          hint={t('pin.hint')}
        />
        <PinField
          control={form.control}
          name="repeatedPin"
          label={t('pin.repeat')}
        />
      </ScrollContent>
    </Screen>
  );
}
