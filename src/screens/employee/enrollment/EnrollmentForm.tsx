import Joi from 'joi';
import Hash from 'lucide-react-native/icons/hash';
import User from 'lucide-react-native/icons/user';
import { useEffect, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SubmitButton } from '../../../components/buttons/SubmitButton';
import { PhotoStep } from '../../../components/camera/PhotoStep';
import { FormSiteField } from '../../../components/inputs/FormSiteField';
import { FormTextField } from '../../../components/inputs/FormTextField';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { PrivacyNoticeLink } from '../../../components/privacy/PrivacyNoticeLink';
import { useAccount } from '../../../hooks/useAccount';
import { useAndroidBackButton } from '../../../hooks/useAndroidBackButton';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { usePlatform } from '../../../platform/PlatformContext';
import type { OwnEnrollment } from '../../../redux/api';
import {
  useSubmitEnrollmentMutation,
  type EnrollmentFields,
} from '../../../redux/api/employeeApi';
import {
  employeeCodeSchema,
  nameSchema,
  pinSchema,
  requiredTextSchema,
} from '../../../utils/fieldSchemas';
import { PinField, repeatedPinSchema } from '../PinField';
import { EnrollmentPhotoField } from './EnrollmentPhotoField';
import { EnrollmentTitleBar } from './EnrollmentTitleBar';

type FormValues = EnrollmentFields & { repeatedPin: string };

const schema = Joi.object<FormValues>({
  photoUri: requiredTextSchema,
  name: nameSchema,
  code: employeeCodeSchema,
  siteId: requiredTextSchema,
  pin: pinSchema,
  repeatedPin: repeatedPinSchema,
});

/** `rejected` is an earlier enrollment whose values fill the form. */
export function EnrollmentForm({
  rejected,
}: {
  rejected: OwnEnrollment | null;
}): ReactElement {
  const { t } = useTranslation(['enrollment', 'employee', 'employees']);
  const { files, crashReporter } = usePlatform();
  const { org, sites } = useAccount();
  const [submitEnrollment] = useSubmitEnrollmentMutation();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const form = useValidatedForm<FormValues>({
    schema,
    defaultValues: {
      photoUri: '',
      name: rejected?.name ?? '',
      code: rejected?.code ?? '',
      siteId: rejected?.siteId ?? (sites.length === 1 ? sites[0].id : ''),
      pin: '',
      repeatedPin: '',
    },
    errorFields: { employee_code_taken: 'code' },
    onSubmit: ({ photoUri, name, code, siteId, pin }) =>
      submitEnrollment({ photoUri, name, code, siteId, pin }).unwrap(),
  });
  const photo = useController({ control: form.control, name: 'photoUri' });
  const capturedUri = photo.field.value;

  // Deletes a photo when it is replaced and when the form closes.
  useEffect(
    () => () => {
      if (capturedUri) {
        files.deleteFile(capturedUri).catch(crashReporter.captureError);
      }
    },
    [capturedUri, files, crashReporter],
  );

  function openCamera(): void {
    Keyboard.dismiss();
    setIsCameraOpen(true);
  }

  return (
    <>
      {/* Hidden rather than unmounted, because the PIN boxes hold their own text. */}
      <View style={isCameraOpen ? styles.hidden : styles.visible}>
        <Screen footer={<SubmitButton form={form} label={t('submit')} />}>
          <EnrollmentTitleBar />
          <ScrollContent>
            <EnrollmentPhotoField
              photoUri={capturedUri}
              isMissing={photo.fieldState.invalid}
              onPress={openCamera}
            />
            <FormTextField
              control={form.control}
              name="name"
              label={t('employees:fields.name')}
              icon={User}
              autoCapitalize="words"
              autoComplete="name"
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() => form.setFocus('code')}
            />
            <FormTextField
              control={form.control}
              name="code"
              label={t('employees:fields.code')}
              hint={t('codeHint')}
              icon={Hash}
              autoCapitalize="characters"
              keyboardType="ascii-capable"
            />
            <FormSiteField control={form.control} name="siteId" />
            <PinField
              control={form.control}
              name="pin"
              label={t('pin')}
              hint={t('employee:pin.hint')}
            />
            <PinField
              control={form.control}
              name="repeatedPin"
              label={t('employee:pin.repeat')}
            />
            <PrivacyNoticeLink org={org} />
          </ScrollContent>
        </Screen>
      </View>
      {isCameraOpen && (
        <EnrollmentCamera
          onCaptured={photo.field.onChange}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </>
  );
}

interface EnrollmentCameraProps {
  onCaptured(photoUri: string): void;
  onClose(): void;
}

/** Leaves time to face the camera, because this photo is kept for comparison. */
const captureDelayMs = 1_500;

function EnrollmentCamera({
  onCaptured,
  onClose,
}: EnrollmentCameraProps): ReactElement {
  const { t } = useTranslation('enrollment');
  useAndroidBackButton(onClose);
  return (
    <PhotoStep
      title={t('photo.title')}
      subtitle={t('photo.instruction')}
      footnote={t('photo.footnote')}
      captureDelayMs={captureDelayMs}
      onCaptured={({ uri }) => {
        onCaptured(uri);
        onClose();
      }}
      onBack={onClose}
    />
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: { display: 'none' },
});
