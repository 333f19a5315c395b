import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../platform/PlatformContext';
import { Button } from '../buttons/Button';
import { EmptyState } from '../feedback/EmptyState';
import { Screen } from '../layout/Screen';
import { ScrollContent } from '../layout/ScrollContent';
import { TitleBar } from '../layout/TitleBar';
import { FaceCamera, type FaceCameraProps } from './FaceCamera';
import { useCameraPermission } from './useCameraPermission';

interface PhotoStepProps extends Omit<FaceCameraProps, 'onError'> {
  onBack(): void;
}

/** A whole screen that asks for camera access and takes one 480 px photo of one face. */
export function PhotoStep({
  onBack,
  ...cameraProps
}: PhotoStepProps): ReactElement {
  const { t } = useTranslation(['marking', 'common']);
  const { system, crashReporter } = usePlatform();
  const { permission, requestPermission } = useCameraPermission();
  const [hasFailed, setHasFailed] = useState(false);

  function handleError(error: unknown): void {
    crashReporter.captureError(error);
    setHasFailed(true);
  }

  function renderContent(): ReactElement | null {
    if (permission === undefined) {
      return null;
    }
    if (permission !== 'granted') {
      const isBlocked = permission === 'blocked';
      return (
        <ScrollContent>
          <EmptyState
            icon={Camera}
            title={t('camera.permissionTitle')}
            description={t('camera.permissionReason')}
          >
            <Button
              label={t(isBlocked ? 'camera.openSettings' : 'camera.allow')}
              onPress={isBlocked ? system.openAppSettings : requestPermission}
            />
          </EmptyState>
        </ScrollContent>
      );
    }
    if (hasFailed) {
      return (
        <ScrollContent>
          <EmptyState
            icon={CameraOff}
            tone="danger"
            title={t('camera.failedTitle')}
            description={t('camera.failedDescription')}
          >
            <Button
              label={t('common:tryAgain')}
              onPress={() => setHasFailed(false)}
            />
          </EmptyState>
        </ScrollContent>
      );
    }
    return <FaceCamera {...cameraProps} onError={handleError} />;
  }

  return (
    <Screen isFullWidth>
      <TitleBar onBack={onBack} />
      {renderContent()}
    </Screen>
  );
}
