import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SubmitButton } from '../../components/buttons/SubmitButton';
import { Logo } from '../../components/images/Logo';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TitleBar } from '../../components/layout/TitleBar';
import { Typography } from '../../components/text/Typography';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { ValidatedForm } from '../../hooks/useValidatedForm';
import { spacing } from '../../themes';

const minHeightForLogo = 700;

interface AuthFormLayoutProps<Values extends FieldValues> {
  title: string;
  description: string;
  submitLabel: string;
  form: ValidatedForm<Values>;
  /** The form's fields, followed by any links. */
  children: ReactNode;
}

/** The logo, heading, error and submit button around a signed-out form. */
export function AuthFormLayout<Values extends FieldValues>({
  title,
  description,
  submitLabel,
  form,
  children,
}: AuthFormLayoutProps<Values>): ReactElement {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const hasRoomForLogo = height >= minHeightForLogo && !isLargeText;

  return (
    <Screen
      footer={
        <SubmitButton
          form={form}
          label={form.canRetry ? t('tryAgain') : submitLabel}
        />
      }
    >
      <TitleBar onBack={navigation.goBack} />
      <ScrollContent>
        <View style={styles.header}>
          {hasRoomForLogo && (
            <View style={styles.logo}>
              <Logo size={64} />
            </View>
          )}
          <Typography role="heading" variant="title" align="center">
            {title}
          </Typography>
          <Typography color="textSecondary" align="center">
            {description}
          </Typography>
        </View>
        {children}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, marginBottom: spacing.sm },
  logo: { alignSelf: 'center', marginBottom: spacing.md },
});
