import { randomUUID } from 'node:crypto';
import { createDemoOrg } from '../dev/demo/createDemoOrg';
import { getServiceUrl } from './support/environment';
import { expect, test } from './support/fixtures';

test('the demo organisation loads 48 employees, some clocked in', async ({
  api,
  timeZone,
}) => {
  const { org } = await createDemoOrg(api, {
    admin: { email: `${randomUUID()}@example.com`, password: 'daymark-demo' },
    timeZone,
    databaseUrl: getServiceUrl('DATABASE'),
    dayCount: 1,
  });

  const live = await org.api.get('/live');

  expect(live.items).toHaveLength(48);
  expect(live.counts.in).toBeGreaterThan(0);
});
