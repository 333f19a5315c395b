import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { SyncIndicator } from '../../components/marks/SyncIndicator';
import { PrivacyNoticeLink } from '../../components/privacy/PrivacyNoticeLink';
import type { OrgSettings } from '../../redux/api';
import type { MarkQueue } from '../../services/marks/mark-queue';
import type { StationProfile } from '../../services/station/station-binding';
import { CodeEntry } from './CodeEntry';
import { KioskExitSheet } from './KioskExitSheet';
import { LanguageSwitch } from './LanguageSwitch';
import { StationClock } from './StationClock';
import { StationHeader } from './StationHeader';

const maxClockSkewSeconds = 120;

interface CodeStepProps {
  profile: StationProfile;
  org: OrgSettings;
  queue: MarkQueue;
  onSubmit(code: string): void;
  onActivity(): void;
}

/** The station at rest: the clock and the keypad. */
export function CodeStep({
  profile,
  org,
  queue,
  onSubmit,
  onActivity,
}: CodeStepProps): ReactElement {
  const [isExitOpen, setIsExitOpen] = useState(false);

  function openExit(): void {
    onActivity();
    setIsExitOpen(true);
  }

  return (
    <Screen isFullWidth>
      <StationHeader siteName={profile.siteName} onLongPress={openExit}>
        <SyncIndicator
          queue={queue}
          timeZone={org.timeZone}
          onOpen={onActivity}
        />
      </StationHeader>
      <CodeEntry
        display={
          <>
            <StationClock
              timeZone={org.timeZone}
              isWrong={Math.abs(profile.clockSkewSeconds) > maxClockSkewSeconds}
              onLongPress={openExit}
            />
            <View style={styles.links}>
              <LanguageSwitch onSwitch={onActivity} />
              <PrivacyNoticeLink org={org} onActivity={onActivity} />
            </View>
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
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
