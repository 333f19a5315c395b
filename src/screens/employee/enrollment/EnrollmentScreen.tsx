import Hourglass from 'lucide-react-native/icons/hourglass';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { RetryBanner } from '../../../components/feedback/RetryBanner';
import { Avatar } from '../../../components/images/Avatar';
import { Card } from '../../../components/layout/Card';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { ListRow } from '../../../components/lists/ListRow';
import { PullToRefresh } from '../../../components/lists/PullToRefresh';
import { useAccount } from '../../../hooks/useAccount';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useSiteName } from '../../../hooks/useSiteName';
import { useGetMeQuery, type OwnEnrollment } from '../../../redux/api';
import { joinDetails } from '../../../utils/joinDetails';
import { EnrollmentForm } from './EnrollmentForm';
import { EnrollmentTitleBar } from './EnrollmentTitleBar';

/** The form, or the state of the enrollment that was sent. */
export function EnrollmentScreen(): ReactElement {
  const { enrollment } = useAccount();
  const [retriedId, setRetriedId] = useState<string>();

  if (!enrollment || enrollment.id === retriedId) {
    return <EnrollmentForm rejected={enrollment} />;
  }
  return (
    <EnrollmentStatus
      enrollment={enrollment}
      onRetry={() => setRetriedId(enrollment.id)}
    />
  );
}

interface EnrollmentStatusProps {
  enrollment: OwnEnrollment;
  onRetry(): void;
}

function EnrollmentStatus({
  enrollment,
  onRetry,
}: EnrollmentStatusProps): ReactElement {
  const { t } = useTranslation('enrollment');
  const getErrorMessage = useErrorMessage();
  const { error, refetch } = useGetMeQuery();
  const siteName = useSiteName(enrollment.siteId);
  const isRejected = enrollment.status === 'rejected';

  return (
    <Screen
      footer={
        isRejected && <Button label={t('rejected.retry')} onPress={onRetry} />
      }
    >
      <EnrollmentTitleBar />
      <ScrollContent refreshControl={<PullToRefresh onRefresh={refetch} />}>
        {error && (
          <RetryBanner message={getErrorMessage(error)} onRetry={refetch} />
        )}
        {isRejected ? (
          <EmptyState
            icon={UserX}
            tone="danger"
            title={t('rejected.title')}
            description={t('rejected.description')}
          />
        ) : (
          <EmptyState
            icon={Hourglass}
            tone="warning"
            title={t('pending.title')}
            description={t('pending.description')}
          />
        )}
        <Card isList>
          <ListRow
            leading={<Avatar name={enrollment.name} />}
            title={enrollment.name}
            subtitle={joinDetails(enrollment.code, siteName)}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
