import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../../components/layout/Card';
import { ListRow } from '../../../../components/lists/ListRow';
import { useGetEmployeeQuery } from '../../../../redux/api';
import { FacePhoto } from '../FacePhoto';

/** The photo to compare a mark's with; nothing for an employee without one. */
export function EnrolledPhotoRow({
  employeeId,
}: {
  employeeId: string;
}): ReactElement | null {
  const { t } = useTranslation('corrections');
  const employee = useGetEmployeeQuery({ id: employeeId }).currentData;
  if (!employee?.photoRef) {
    return null;
  }
  return (
    <Card isList>
      <ListRow
        leading={
          <FacePhoto photoRef={employee.photoRef} style={styles.photo} />
        }
        title={t('photos.enrolled')}
        subtitle={employee.name}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { width: 72 },
});
