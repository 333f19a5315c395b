import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RetryBanner } from '../../components/feedback/RetryBanner';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { PullToRefresh } from '../../components/lists/PullToRefresh';
import { spacing } from '../../themes';
import { EmployeeHeader } from './EmployeeHeader';

interface EmployeeTabScreenProps {
  /** The content is the phone's copy, which could not be brought up to date. */
  isStale: boolean;
  onRefresh(): PromiseLike<unknown>;
  children: ReactNode;
}

/** The header and the scrolling body of Today and History. */
export function EmployeeTabScreen({
  isStale,
  onRefresh,
  children,
}: EmployeeTabScreenProps): ReactElement {
  const { t } = useTranslation('employee');
  return (
    <Screen>
      <EmployeeHeader />
      <ScrollContent
        contentContainerStyle={styles.content}
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      >
        {isStale && (
          <RetryBanner
            icon={CloudOff}
            message={t('stale')}
            onRetry={onRefresh}
          />
        )}
        {children}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The bottom padding clears the raised clock button.
  content: {
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.xxl + spacing.lg,
  },
});
