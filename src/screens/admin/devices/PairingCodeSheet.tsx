import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { Banner } from '../../../components/feedback/Banner';
import { Icon } from '../../../components/images/Icon';
import { Sheet } from '../../../components/sheets/Sheet';
import { DigitTiles } from '../../../components/text/DigitTiles';
import { Typography } from '../../../components/text/Typography';
import { useNow } from '../../../hooks/useNow';
import { useRealtimeStatus } from '../../../hooks/useRealtimeEvent';
import {
  useCancelPairingCodeMutation,
  useListDevicesQuery,
  type Device,
  type PairingCode,
} from '../../../redux/api';
import { spacing } from '../../../themes';
import { moment } from '../../../utils/moment';

/** Used only while the socket is down. */
const pollingIntervalMs = 3_000;

interface PairingCodeSheetProps {
  pairingCode: PairingCode;
  siteName: string;
  isRenewing: boolean;
  renewError: string | undefined;
  onRenew(): void;
  onPaired(device: Device): void;
  onClose(): void;
}

/**
 * Cancel invalidates the code. Dismissing the sheet does not, so that an
 * administrator can sign out and pair the phone in their hand.
 */
export function PairingCodeSheet({
  pairingCode,
  siteName,
  isRenewing,
  renewError,
  onRenew,
  onPaired,
  onClose,
}: PairingCodeSheetProps): ReactElement {
  const { t } = useTranslation(['devices', 'common']);
  const [cancelPairingCode] = useCancelPairingCodeMutation();
  const nowMs = useNow(1_000);
  const [expiresAtMs] = useState(nowMs + pairingCode.expiresInSeconds * 1_000);
  const remainingMs = expiresAtMs - nowMs;
  const isExpired = remainingMs <= 0;

  const isPolling = useRealtimeStatus() !== 'ready' && !isExpired;
  const { data } = useListDevicesQuery(
    {},
    { pollingInterval: isPolling ? pollingIntervalMs : 0 },
  );
  const pairedDevice = data?.items.find(
    ({ pairingCodeId }) => pairingCodeId === pairingCode.id,
  );
  const handlePaired = useEffectEvent(onPaired);
  useEffect(() => {
    if (pairedDevice) {
      handlePaired(pairedDevice);
    }
  }, [pairedDevice]);

  function cancelPairing(): void {
    // If the request fails, the code still expires by itself.
    cancelPairingCode({ id: pairingCode.id });
    onClose();
  }

  return (
    <Sheet
      title={t('pair.title')}
      description={t('pair.codeDescription', { site: siteName })}
      onClose={onClose}
    >
      <DigitTiles
        digits={pairingCode.code}
        label={t('pair.codeLabel')}
        color={isExpired ? 'statusOut' : 'text'}
      />
      <View style={styles.countdown}>
        <Icon
          icon={Timer}
          size={18}
          color={isExpired ? 'warning' : 'textSecondary'}
        />
        <Typography
          color={isExpired ? 'warning' : 'textSecondary'}
          style={styles.countdownText}
        >
          {isExpired
            ? t('pair.expired')
            : t('pair.countdown', {
                time: moment.utc(remainingMs).format('m:ss'),
              })}
        </Typography>
      </View>
      {renewError ? <Banner tone="danger" message={renewError} /> : null}
      {isExpired && (
        <Button
          label={t('pair.newCode')}
          isBusy={isRenewing}
          onPress={onRenew}
        />
      )}
      <Button
        label={t('common:cancel')}
        variant="secondary"
        onPress={cancelPairing}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  countdown: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
  countdownText: { flexShrink: 1, fontSize: 15 },
});
