import type { ApiClient } from '../api/ApiClient';
import { runQuery } from '../runner/database';
import { createDemoOrg } from './createDemoOrg';
import { DEMO_ADMIN, DEMO_EMPLOYEE } from './testLogins';

const HISTORY_DAY_COUNT = 21;

/** Loads the demo organisation unless the database already has a user. */
export async function loadDemoOnce(
  api: ApiClient,
  databaseUrl: string,
): Promise<void> {
  const { rowCount } = await runQuery(databaseUrl, 'SELECT FROM users LIMIT 1');
  if (rowCount !== 0) {
    return;
  }
  console.log('Loading the demo organisation…');
  try {
    await createDemoOrg(api, {
      admin: DEMO_ADMIN,
      employeeLogin: DEMO_EMPLOYEE,
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      databaseUrl,
      dayCount: HISTORY_DAY_COUNT,
    });
  } catch (error) {
    throw new Error(
      `The demo organisation is incomplete; drop its database to load it again. ${error}`,
    );
  }
}
