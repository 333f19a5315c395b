import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layout/Card';
import { ListRow } from '../../../components/lists/ListRow';
import { Sheet } from '../../../components/sheets/Sheet';
import type { Alert, AlertSubject } from '../../../redux/api';
import { useAlertText } from './useAlertText';

interface AlertSubjectsSheetProps {
  alert: Alert;
  onSelect(subject: AlertSubject): void;
  onClose(): void;
}

/** The stations or people of a grouped alert. */
export function AlertSubjectsSheet({
  alert,
  onSelect,
  onClose,
}: AlertSubjectsSheetProps): ReactElement {
  const { t } = useTranslation('alerts');
  const { describeAlert, describeSubject } = useAlertText();
  const { kind, subjects, subjectCount } = alert;
  return (
    <Sheet
      title={describeAlert(alert).title}
      description={
        subjects.length < subjectCount
          ? t('firstSubjects', { shownCount: subjects.length })
          : undefined
      }
      onClose={onClose}
    >
      <Card isList>
        {subjects.map((subject, index) => {
          const { title, detail } = describeSubject(kind, subject);
          return (
            <ListRow
              key={index}
              title={title}
              subtitle={detail}
              onPress={() => {
                onClose();
                onSelect(subject);
              }}
            />
          );
        })}
      </Card>
    </Sheet>
  );
}
