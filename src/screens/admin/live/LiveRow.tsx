import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Avatar } from '../../../components/images/Avatar';
import { ListRow } from '../../../components/lists/ListRow';
import { usePhotoSource } from '../../../hooks/usePhotoSource';
import { useSiteName } from '../../../hooks/useSiteName';
import { useAppSelector } from '../../../hooks/useStore';
import { selectLiveEntry } from '../../../redux/api/liveApi';
import { LiveRowStatus } from './LiveRowStatus';

/** Subscribes to its own entry, so that an event re-renders no other row. */
export const LiveRow = memo(function LiveRowContent({
  employeeId,
}: {
  employeeId: string;
}): ReactElement | null {
  const navigation = useNavigation();
  const entry = useAppSelector(state => selectLiveEntry(state, employeeId));
  const photo = usePhotoSource(entry?.photoRef);
  const siteName = useSiteName(entry?.siteId);
  if (!entry) {
    return null;
  }
  const { name, status, shift } = entry;
  // A day off is no absence to draw attention to.
  const dotStatus = status === 'absent' && shift?.isDayOff ? 'out' : status;

  return (
    <ListRow
      title={name}
      subtitle={siteName}
      leading={<Avatar name={name} photo={photo} status={dotStatus} />}
      status={<LiveRowStatus entry={entry} />}
      onPress={() => navigation.navigate('EmployeeDetail', { employeeId })}
    />
  );
});
