import { useNavigation } from '@react-navigation/native';
import Joi from 'joi';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { SubmitButton } from '../../components/buttons/SubmitButton';
import { IconCircle } from '../../components/images/IconCircle';
import { DigitsField } from '../../components/inputs/DigitsField';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TitleBar } from '../../components/layout/TitleBar';
import { Typography } from '../../components/text/Typography';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import {
  pairStation,
  resumeKiosk,
  selectStationProfile,
} from '../../redux/slices/stationSlice';
import { spacing } from '../../themes';
import { useKeypadMetrics } from './useKeypadMetrics';

const schema = Joi.object<{ code: string }>({
  code: Joi.string().min(6).required(),
});

export function StationSetupScreen(): ReactElement {
  const { t } = useTranslation(['station', 'common']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { isShort } = useKeypadMetrics();
  const profile = useAppSelector(selectStationProfile);
  const keptProfile =
    profile?.isKioskActive === false && profile.status !== 'revoked'
      ? profile
      : null;
  const form = useValidatedForm({
    schema,
    defaultValues: { code: '' },
    errorFields: { pairing_code_invalid: 'code' },
    onSubmit: ({ code }) => dispatch(pairStation(code)),
  });

  function changeCode(code: string): void {
    form.clearErrors();
    form.setValue('code', code);
  }

  return (
    <Screen
      footer={
        <SubmitButton
          form={form}
          label={t(form.canRetry ? 'common:tryAgain' : 'setup.submit')}
          variant={keptProfile ? 'secondary' : 'primary'}
        />
      }
    >
      <TitleBar onBack={navigation.goBack} />
      <ScrollContent>
        <View style={styles.heading}>
          {!keptProfile && !isShort && (
            <IconCircle icon={TabletSmartphone} size={72} tone="success" />
          )}
          <Typography role="heading" variant="title" align="center">
            {t('setup.title')}
          </Typography>
        </View>
        {keptProfile && (
          <Card>
            <Typography align="center">
              {t('setup.stillPaired', {
                deviceName: keptProfile.deviceName,
                siteName: keptProfile.siteName,
              })}
            </Typography>
            <Button
              label={t('setup.resume')}
              isCompact
              onPress={() => dispatch(resumeKiosk())}
            />
          </Card>
        )}
        <Typography color="textSecondary" align="center">
          {t('setup.description')}
        </Typography>
        <DigitsField
          label={t('setup.code')}
          error={form.formState.errors.code?.message}
          autoFocus={!keptProfile}
          onChangeText={changeCode}
          onFilled={form.submit}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm },
});
