import { useEffect, useState } from 'react';
import { useOnForeground } from '../../hooks/useOnForeground';
import { usePlatform } from '../../platform/PlatformContext';
import type { CameraPermission } from '../../platform/types';

interface CameraPermissionState {
  /** Undefined until the system has answered. */
  permission?: CameraPermission;
  requestPermission(): Promise<void>;
}

/** Checks again when the app returns from the system settings. */
export function useCameraPermission(): CameraPermissionState {
  const { camera } = usePlatform();
  const [permission, setPermission] = useState<CameraPermission>();

  useEffect(() => {
    void camera.getPermission().then(setPermission);
  }, [camera]);
  useOnForeground(async () => {
    // Android reports `blocked` only in the answer to a request, so a check must not undo it.
    if ((await camera.getPermission()) === 'granted') {
      setPermission('granted');
    }
  });

  return {
    permission,
    requestPermission: async () =>
      setPermission(await camera.requestPermission()),
  };
}
