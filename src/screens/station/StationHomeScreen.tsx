import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useAppLanguage } from '../../hooks/useAppLanguage';
import { StationVisit, type StationProps } from './StationVisit';
import { useIdleTimer } from './useIdleTimer';

/** Gives each person a new visit, so that nothing of theirs remains for the next. */
export function StationHomeScreen(props: StationProps): ReactElement {
  const { i18n } = useTranslation();
  const appLanguage = useAppLanguage();
  const [visitIndex, setVisitIndex] = useState(0);
  const finishVisit = useCallback(() => setVisitIndex(index => index + 1), []);
  const restartIdleTimer = useIdleTimer(finishVisit);

  useAndroidBackButton(finishVisit);
  useEffect(
    () => () => {
      void i18n.changeLanguage(appLanguage);
    },
    [i18n, appLanguage, visitIndex],
  );

  return (
    <StationVisit
      key={visitIndex}
      {...props}
      onActivity={restartIdleTimer}
      onFinish={finishVisit}
    />
  );
}
