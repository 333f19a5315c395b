import type { OrgClient } from '../../dev/api/OrgClient';
import type { AlertSettings } from '../../src/redux/api/endpoints.gen';

/** Replaces the alert settings, which also starts a scan without waiting for the next minute. */
export async function enableAlerts(
  org: OrgClient,
  settings: Partial<AlertSettings>,
): Promise<void> {
  await org.api.put('/alert-settings', {
    appKinds: [],
    emailKinds: [],
    digestHour: 8,
    language: 'en',
    ...settings,
  });
}
