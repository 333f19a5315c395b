import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../../hooks/useDateFormat';
import type { Alert, AlertKind, AlertSubject } from '../../../redux/api';
import { joinDetails } from '../../../utils/joinDetails';

const maxListedNameCount = 3;

interface AlertText {
  title: string;
  detail: string;
}

interface AlertTextFunctions {
  describeAlert(alert: Alert): AlertText;
  describeSubject(kind: AlertKind, subject: AlertSubject): AlertText;
}

export function useAlertText(): AlertTextFunctions {
  const { t } = useTranslation('alerts');
  const { formatTime, formatDateTime } = useDateFormat();

  function describeSubject(kind: AlertKind, subject: AlertSubject): AlertText {
    const timeTexts: Partial<Record<AlertKind, string>> = {
      station_offline: t('lastSeen', { time: formatDateTime(subject.at) }),
      pin_lockout: formatTime(subject.at),
      no_show: t('expected', { time: formatTime(subject.at) }),
    };
    return {
      title: subject.name || t('unknownCode'),
      detail: joinDetails(subject.locationName, timeTexts[kind]),
    };
  }

  function describeAlert(alert: Alert): AlertText {
    const { kind, subjectCount, digest } = alert;
    if (kind === 'digest') {
      const { reviewCount = 0, enrollmentCount = 0 } = digest ?? {};
      return {
        title: t('kinds.digest.name'),
        detail: joinDetails(
          reviewCount > 0 ? t('reviewCount', { count: reviewCount }) : null,
          enrollmentCount > 0
            ? t('enrollmentCount', { count: enrollmentCount })
            : null,
        ),
      };
    }
    const listed = alert.subjects
      .slice(0, maxListedNameCount)
      .map(subject => describeSubject(kind, subject));
    const names = listed.map(({ title }) => title).join(', ');
    const title = t(`kinds.${kind}.title`, {
      count: subjectCount,
      name: names,
    });
    if (subjectCount === 1) {
      return { title, detail: listed[0].detail };
    }
    const omittedCount = subjectCount - listed.length;
    return {
      title,
      detail:
        omittedCount > 0 ? t('namesAndMore', { names, omittedCount }) : names,
    };
  }

  return { describeAlert, describeSubject };
}
