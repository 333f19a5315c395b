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
  const hasRoomForLogo = useWindowDimensions().height >= minHeightForLogo;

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
          {hasRoomForLogo && <Logo size={64} />}
          <Typography
            role="heading"
            variant="title"
            align="center"
            style={styles.title}
          >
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
  header: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.sm },
  title: { marginTop: spacing.md },
});
