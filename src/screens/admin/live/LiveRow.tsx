import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/feedback/Badge';
import { Avatar } from '../../../components/images/Avatar';
import { ListRow } from '../../../components/lists/ListRow';
import { Typography } from '../../../components/text/Typography';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { usePhotoSource } from '../../../hooks/usePhotoSource';
import { useSiteName } from '../../../hooks/useSiteName';
import { useAppSelector } from '../../../hooks/useStore';
import { selectLiveEntry } from '../../../redux/api/liveApi';
import { liveStatusColors } from './liveStatuses';

/** Subscribes to its own entry, so that an event re-renders no other row. */
export const LiveRow = memo(function LiveRowContent({
  employeeId,
}: {
  employeeId: string;
}): ReactElement | null {
  const { t } = useTranslation('live');
  const navigation = useNavigation();
  const { formatTime } = useDateFormat();
  const entry = useAppSelector(state => selectLiveEntry(state, employeeId));
  const photo = usePhotoSource(entry?.photoRef);
  const siteName = useSiteName(entry?.siteId);
  if (!entry) {
    return null;
  }
  const { name, status, lastMarkAt } = entry;

  return (
    <ListRow
      title={name}
      subtitle={siteName}
      leading={<Avatar name={name} photo={photo} status={status} />}
      trailing={
        <>
          {lastMarkAt && (
            <Typography variant="caption" color="textSecondary">
              {formatTime(lastMarkAt)}
            </Typography>
          )}
          <Badge
            label={t(`status.${status}`)}
            tone={liveStatusColors[status].badge}
          />
        </>
      }
      onPress={() => navigation.navigate('EmployeeDetail', { employeeId })}
    />
  );
});
