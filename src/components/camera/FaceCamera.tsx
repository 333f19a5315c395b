import ScanFace from 'lucide-react-native/icons/scan-face';
import Users from 'lucide-react-native/icons/users';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  ActivityIndicator,
  StyleSheet,
  View,
} from 'react-native';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { usePlatform } from '../../platform/PlatformContext';
import type { LocalPhoto } from '../../platform/types';
import { radii, spacing, useThemeColors, type ColorName } from '../../themes';
import { Icon } from '../images/Icon';
import { Typography } from '../text/Typography';
import { FaceFrame } from './FaceFrame';
import { useFaceCapture, type CaptureStatus } from './useFaceCapture';

/** The camera picture gets the height that the texts leave. */
const maxFontScale = 1.4;

const ringColors: Record<CaptureStatus, ColorName> = {
  starting: 'border',
  none: 'warningFill',
  several: 'danger',
  one: 'primary',
  captured: 'primary',
};

const iconColors = {
  none: 'warning',
  several: 'danger',
  one: 'success',
} as const;

export interface FaceCameraProps {
  title: string;
  subtitle: string;
  /** Says what the photo is for. */
  footnote: string;
  /** A control under the subtitle. */
  children?: ReactNode;
  /** The least time before the photo is taken. */
  captureDelayMs?: number;
  /** Called once. The caller owns the photo's file. */
  onCaptured(photo: LocalPhoto): void;
  onError(error: unknown): void;
}

export function FaceCamera({
  title,
  subtitle,
  footnote,
  children,
  captureDelayMs = 0,
  onCaptured,
  onError,
}: FaceCameraProps): ReactElement {
  const { CameraView } = usePlatform().camera;
  const isLandscape = useIsLandscape();
  const { cameraRef, status, handleFaceCount } = useFaceCapture(
    captureDelayMs,
    onCaptured,
    onError,
  );

  const heading = (
    <View style={styles.heading}>
      <Typography
        role="heading"
        variant="title"
        align="center"
        maxFontSizeMultiplier={maxFontScale}
      >
        {title}
      </Typography>
      <Typography
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={maxFontScale}
      >
        {subtitle}
      </Typography>
      {children}
    </View>
  );

  return (
    <View style={[styles.container, isLandscape && styles.row]}>
      {!isLandscape && heading}
      <FaceFrame ringColor={ringColors[status]}>
        <CameraView
          ref={cameraRef}
          isActive
          style={StyleSheet.absoluteFill}
          onFaceCount={handleFaceCount}
          onError={onError}
        />
      </FaceFrame>
      <View style={[styles.details, isLandscape && styles.column]}>
        {isLandscape && heading}
        <StatusPill status={status} />
        <Typography
          variant="caption"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={maxFontScale}
        >
          {footnote}
        </Typography>
      </View>
    </View>
  );
}

function StatusPill({ status }: { status: CaptureStatus }): ReactElement {
  const { t } = useTranslation('marking');
  const colors = useThemeColors();
  const message = t(`camera.status.${status}`);
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(message),
    [message],
  );

  return (
    <View style={[styles.pill, { backgroundColor: colors.input }]}>
      {status === 'starting' || status === 'captured' ? (
        <ActivityIndicator aria-hidden color={colors.success} />
      ) : (
        <Icon
          icon={status === 'several' ? Users : ScanFace}
          size={22}
          color={iconColors[status]}
        />
      )}
      <Typography
        variant="button"
        maxFontSizeMultiplier={maxFontScale}
        style={styles.message}
      >
        {message}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.xxl,
    paddingBottom: spacing.xl,
  },
  row: { flexDirection: 'row' },
  column: { flex: 1, justifyContent: 'center' },
  heading: { alignItems: 'center', gap: spacing.xs },
  details: { alignItems: 'center', gap: spacing.xl },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.pill,
  },
  message: { flexShrink: 1 },
});
