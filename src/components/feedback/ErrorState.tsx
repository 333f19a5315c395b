import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../buttons/Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  message: string;
  onRetry(): void;
}

export function ErrorState({
  message,
  onRetry,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation('common');
  return (
    // With large text on a small phone, the button is below the fold.
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon={CloudAlert}
        tone="warning"
        title={t('loadFailed')}
        description={message}
      >
        <Button label={t('tryAgain')} variant="secondary" onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
