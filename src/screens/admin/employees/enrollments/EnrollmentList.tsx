import { FlashList } from '@shopify/flash-list';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../../components/buttons/Button';
import { EmptyState } from '../../../../components/feedback/EmptyState';
import { ErrorState } from '../../../../components/feedback/ErrorState';
import { Skeleton } from '../../../../components/feedback/Skeleton';
import { ScrollContent } from '../../../../components/layout/ScrollContent';
import { PullToRefresh } from '../../../../components/lists/PullToRefresh';
import { useErrorMessage } from '../../../../hooks/useErrorMessage';
import { useListEnrollmentsQuery } from '../../../../redux/api';
import { sizes, spacing } from '../../../../themes';
import { JoinCodeSheet } from '../../settings/JoinCodeSheet';
import { EnrollmentCard } from './EnrollmentCard';

/** The pending-approval tab. */
export function EnrollmentList(): ReactElement {
  const { t } = useTranslation(['enrollment', 'accountMail']);
  const getErrorMessage = useErrorMessage();
  const { data, error, refetch } = useListEnrollmentsQuery({});
  const [isJoinCodeOpen, setIsJoinCodeOpen] = useState(false);
  const refreshControl = <PullToRefresh onRefresh={refetch} />;

  if (!data) {
    return error ? (
      <ErrorState message={getErrorMessage(error)} onRetry={refetch} />
    ) : (
      <Skeleton cardHeights={[220, 220]} rowCount={0} />
    );
  }
  if (data.items.length === 0) {
    return (
      <ScrollContent refreshControl={refreshControl}>
        <EmptyState
          icon={UserCheck}
          title={t('approval.emptyTitle')}
          description={t('approval.emptyDescription')}
        >
          <Button
            label={t('accountMail:invite.showJoinCode')}
            variant="secondary"
            onPress={() => setIsJoinCodeOpen(true)}
          />
        </EmptyState>
        {isJoinCodeOpen && (
          <JoinCodeSheet onClose={() => setIsJoinCodeOpen(false)} />
        )}
      </ScrollContent>
    );
  }
  return (
    <FlashList
      data={data.items}
      keyExtractor={({ id }) => id}
      // The key keeps a recycled cell from showing another enrollment's busy or error state.
      renderItem={({ item }) => (
        <EnrollmentCard key={item.id} enrollment={item} />
      )}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.gutter, paddingTop: spacing.sm },
});
