import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { EmptyState } from '../../../../components/feedback/EmptyState';
import { Skeleton } from '../../../../components/feedback/Skeleton';
import { PeriodSwitcher } from '../../../../components/inputs/PeriodSwitcher';
import { PagedList } from '../../../../components/lists/PagedList';
import { useDateFormat } from '../../../../hooks/useDateFormat';
import { useIsLargeText } from '../../../../hooks/useIsLargeText';
import { useRefetchOnReturn } from '../../../../hooks/useRefetchOnReturn';
import { useToday } from '../../../../hooks/useToday';
import type { Mark } from '../../../../redux/api';
import { useListMarkPagesInfiniteQuery } from '../../../../redux/api/pagedApi';
import { sizes } from '../../../../themes';
import { addDays } from '../../../../utils/dateRange';
import { MarkActionsSheet } from '../MarkActionsSheet';
import { EnrolledPhotoRow } from './EnrolledPhotoRow';
import { PhotoTile } from './PhotoTile';

/** The photos of one day's marks, newest first. */
export function PhotoGrid(): ReactElement {
  const { t } = useTranslation(['corrections', 'common']);
  const { formatLongDate } = useDateFormat();
  const width = Math.min(useWindowDimensions().width, sizes.maxContentWidth);
  const minTileWidth = useIsLargeText() ? 160 : 100;
  const today = useToday();
  const [daysAgo, setDaysAgo] = useState(0);
  const [openMark, setOpenMark] = useState<Mark>();
  const date = addDays(today, -daysAgo);
  const query = useListMarkPagesInfiniteQuery(
    { from: date, to: date, order: 'desc' },
    { refetchOnMountOrArgChange: true },
  );
  useRefetchOnReturn('marks');

  return (
    <>
      <View style={styles.switcher}>
        <PeriodSwitcher
          title={daysAgo === 0 ? t('common:today') : formatLongDate(date)}
          hasNext={daysAgo > 0}
          onPrevious={() => setDaysAgo(daysAgo + 1)}
          onNext={() => setDaysAgo(daysAgo - 1)}
        />
      </View>
      <PagedList
        key={date}
        query={query}
        columnCount={Math.floor(width / minTileWidth)}
        getKey={({ id }) => id}
        renderItem={mark => <PhotoTile mark={mark} onPress={setOpenMark} />}
        skeleton={<Skeleton cardHeights={[140, 140, 140]} rowCount={0} />}
        emptyState={
          <EmptyState
            icon={Images}
            title={t('photos.empty.title')}
            description={t('photos.empty.description')}
          />
        }
      />
      {openMark && (
        <MarkActionsSheet
          mark={openMark}
          onClose={() => setOpenMark(undefined)}
        >
          <EnrolledPhotoRow employeeId={openMark.employeeId} />
        </MarkActionsSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  switcher: { paddingHorizontal: sizes.gutter },
});
