import Joi from 'joi';
import Hash from 'lucide-react-native/icons/hash';
import KeyRound from 'lucide-react-native/icons/key-round';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { useToast } from '../../../components/feedback/Toast';
import { emailInputProps } from '../../../components/inputs/credentialInputProps';
import { FormSiteField } from '../../../components/inputs/FormSiteField';
import { FormTextField } from '../../../components/inputs/FormTextField';
import { FormScreen } from '../../../components/layout/FormScreen';
import { useAccount } from '../../../hooks/useAccount';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import type { ScreenProps } from '../../../navigation/types';
import {
  useCreateEmployeeMutation,
  useUpdateEmployeeMutation,
  type CreateEmployeeRequest,
} from '../../../redux/api';
import {
  emailSchema,
  employeeCodeSchema,
  nameSchema,
  pinSchema,
  requiredTextSchema,
} from '../../../utils/fieldSchemas';
import { TemporaryPinSheet } from './TemporaryPinSheet';
import type { IssuedPin } from './useSharePin';

type FormValues = Required<CreateEmployeeRequest>;

const schema = Joi.object<FormValues>({
  name: nameSchema,
  code: employeeCodeSchema,
  siteId: requiredTextSchema,
  email: emailSchema.allow(''),
  pin: pinSchema.allow(''),
});

const emptyValues = { name: '', code: '', email: '', pin: '' };

export function EmployeeFormScreen({
  route,
}: ScreenProps<'EmployeeForm'>): ReactElement {
  const { t } = useTranslation(['employees', 'common']);
  const showToast = useToast();
  const { sites } = useAccount();
  const [createEmployee] = useCreateEmployeeMutation();
  const [updateEmployee] = useUpdateEmployeeMutation();
  const [issuedPin, setIssuedPin] = useState<IssuedPin>();
  const [isFinished, setIsFinished] = useState(false);
  const employee = route.params?.employee;

  async function saveEmployee({ pin, ...profile }: FormValues): Promise<void> {
    if (employee) {
      await updateEmployee({
        id: employee.id,
        updateEmployeeRequest: profile,
      }).unwrap();
    } else {
      const { temporaryPin } = await createEmployee({
        createEmployeeRequest: { ...profile, pin: pin || undefined },
      }).unwrap();
      if (temporaryPin) {
        setIssuedPin({ ...profile, temporaryPin });
        return;
      }
    }
    showToast(t('common:saved'));
    setIsFinished(true);
  }

  const form = useValidatedForm<FormValues>({
    schema,
    defaultValues: employee
      ? {
          name: employee.name,
          code: employee.code,
          siteId: employee.siteId,
          email: employee.email ?? '',
          pin: '',
        }
      : { ...emptyValues, siteId: sites.length === 1 ? sites[0].id : '' },
    errorFields: { employee_code_taken: 'code' },
    onSubmit: saveEmployee,
  });

  function startNextEmployee(): void {
    form.reset({ ...emptyValues, siteId: form.getValues('siteId') });
    setIssuedPin(undefined);
  }

  return (
    <FormScreen
      form={form}
      title={t(employee ? 'form.editTitle' : 'form.addTitle')}
      submitLabel={t(employee ? 'common:save' : 'add')}
      isFinished={isFinished}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('fields.name')}
        icon={User}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('code')}
      />
      <FormTextField
        control={form.control}
        name="code"
        label={t('fields.code')}
        hint={t('fields.codeHint')}
        icon={Hash}
        autoCapitalize="characters"
        keyboardType="ascii-capable"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormSiteField control={form.control} name="siteId" />
      <FormTextField
        {...emailInputProps}
        control={form.control}
        name="email"
        label={t('fields.email')}
        // Autofill would offer the administrator's own address.
        autoComplete="off"
        textContentType="none"
      />
      {!employee && (
        <FormTextField
          control={form.control}
          name="pin"
          label={t('fields.pin')}
          hint={t('fields.pinHint')}
          icon={KeyRound}
          keyboardType="number-pad"
          maxLength={6}
        />
      )}
      {issuedPin && !isFinished && (
        <TemporaryPinSheet
          issuedPin={issuedPin}
          onClose={() => setIsFinished(true)}
        >
          <Button
            label={t('form.addAnother')}
            variant="secondary"
            onPress={startNextEmployee}
          />
        </TemporaryPinSheet>
      )}
    </FormScreen>
  );
}
