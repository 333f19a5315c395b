import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../../../components/feedback/EmptyState';
import { Skeleton } from '../../../../components/feedback/Skeleton';
import { Card } from '../../../../components/layout/Card';
import { PagedList } from '../../../../components/lists/PagedList';
import { useListCorrectionPagesInfiniteQuery } from '../../../../redux/api/pagedApi';
import { spacing } from '../../../../themes';
import { useOpenWorkDay } from '../useOpenWorkDay';
import { CorrectionRow } from './CorrectionRow';

export function HistoryList(): ReactElement {
  const { t } = useTranslation('corrections');
  const openWorkDay = useOpenWorkDay();
  const query = useListCorrectionPagesInfiniteQuery();
  return (
    <PagedList
      query={query}
      getKey={({ id }) => id}
      renderItem={correction => (
        <Card isList style={styles.card}>
          <CorrectionRow
            correction={correction}
            onPress={({ mark }) => openWorkDay(mark)}
          />
        </Card>
      )}
      skeleton={<Skeleton cardHeights={[108, 108, 108]} rowCount={0} />}
      emptyState={
        <EmptyState
          icon={History}
          title={t('history.empty.title')}
          description={t('history.empty.description')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.sm, paddingVertical: 0 },
});
