import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useAppLanguage } from '../../hooks/useAppLanguage';
import { i18n } from '../../i18n';
import { StationVisit, type StationProps } from './StationVisit';
import { useIdleTimer } from './useIdleTimer';

/** Gives each person a new visit, so that nothing of theirs remains for the next. */
export function StationHomeScreen(props: StationProps): ReactElement {
  const appLanguage = useAppLanguage();
  const [visitIndex, setVisitIndex] = useState(0);
  const finishVisit = useCallback(() => setVisitIndex(index => index + 1), []);
  const restartIdleTimer = useIdleTimer(finishVisit);

  useAndroidBackButton(finishVisit);
  useEffect(
    () => () => {
      void i18n.changeLanguage(appLanguage);
    },
    [appLanguage, visitIndex],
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
