import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/feedback/Banner';
import { Screen } from '../../components/layout/Screen';
import { SyncIndicator } from '../../components/marks/SyncIndicator';
import type { MarkQueue } from '../../services/marks/mark-queue';
import type { StationProfile } from '../../services/station/station-binding';
import { sizes, spacing } from '../../themes';
import { CodeEntry } from './CodeEntry';
import { KioskExitSheet } from './KioskExitSheet';
import { LanguageSwitch } from './LanguageSwitch';
import { StationClock } from './StationClock';
import { StationHeader } from './StationHeader';

const maxClockSkewSeconds = 120;

interface CodeStepProps {
  profile: StationProfile;
  timeZone: string;
  queue: MarkQueue;
  onSubmit(code: string): void;
  onActivity(): void;
}

/** The station at rest: the clock and the keypad. */
export function CodeStep({
  profile,
  timeZone,
  queue,
  onSubmit,
  onActivity,
}: CodeStepProps): ReactElement {
  const { t } = useTranslation('station');
  const [isExitOpen, setIsExitOpen] = useState(false);

  function openExit(): void {
    onActivity();
    setIsExitOpen(true);
  }

  return (
    <Screen isFullWidth>
      <StationHeader siteName={profile.siteName} onLongPress={openExit}>
        <SyncIndicator queue={queue} timeZone={timeZone} onOpen={onActivity} />
      </StationHeader>
      {Math.abs(profile.clockSkewSeconds) > maxClockSkewSeconds && (
        <View style={styles.notice}>
          <Banner tone="warning" icon={ClockAlert} message={t('wrongClock')} />
        </View>
      )}
      <CodeEntry
        display={
          <>
            <StationClock timeZone={timeZone} onLongPress={openExit} />
            <LanguageSwitch onSwitch={onActivity} />
          </>
        }
        onSubmit={onSubmit}
        onActivity={onActivity}
      />
      {isExitOpen && (
        <KioskExitSheet
          onClose={() => setIsExitOpen(false)}
          onActivity={onActivity}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: sizes.gutter, paddingVertical: spacing.xs },
});
