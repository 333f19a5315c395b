import Joi from 'joi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../components/feedback/Toast';
import { FormScreen } from '../../../components/layout/FormScreen';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { useChangeOwnPinMutation } from '../../../redux/api';
import { pinSchema } from '../../../utils/fieldSchemas';
import { PinField, repeatedPinSchema } from '../PinField';

const defaultValues = { currentPin: '', pin: '', repeatedPin: '' };

const schema = Joi.object<typeof defaultValues>({
  currentPin: pinSchema,
  pin: pinSchema,
  repeatedPin: repeatedPinSchema,
});

export function ChangePinScreen(): ReactElement {
  const { t } = useTranslation(['employee', 'common']);
  const showToast = useToast();
  const [changePin, { isSuccess }] = useChangeOwnPinMutation();
  const form = useValidatedForm({
    schema,
    defaultValues,
    errorFields: { wrong_pin: 'currentPin' },
    onSubmit: async ({ currentPin, pin }) => {
      await changePin({
        changeOwnPinRequest: { currentPin, newPin: pin },
      }).unwrap();
      showToast(t('pin.changed'));
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('pin.change')}
      submitLabel={t('common:save')}
      isFinished={isSuccess}
    >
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
    </FormScreen>
  );
}
