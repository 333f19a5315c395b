import { Platform } from 'react-native';
import {
  check,
  PERMISSIONS,
  request,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import type { CameraPermission } from '../types';

/** Android reports `blocked` only from a request, never from a check. */
const PERMISSION_BY_STATUS: Record<PermissionStatus, CameraPermission> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'blocked',
};

function getPermissionName(): Permission {
  return Platform.OS === 'ios'
    ? PERMISSIONS.IOS.CAMERA
    : PERMISSIONS.ANDROID.CAMERA;
}

export async function getCameraPermission(): Promise<CameraPermission> {
  return PERMISSION_BY_STATUS[await check(getPermissionName())];
}

export async function requestCameraPermission(): Promise<CameraPermission> {
  return PERMISSION_BY_STATUS[await request(getPermissionName())];
}
