import { api } from '.';
import { createAccount, createTestStore, mockApi } from '../../testing';

it.each([
  [{ timeZone: 'Asia/Tokyo' }, 300_000],
  [{ overnightEnabled: false }, 300_000],
  [{ name: 'Harbour Foods' }, undefined],
])('sends the change %j with timeoutMs %s', async (body, expectedTimeoutMs) => {
  const server = mockApi({ 'PATCH /org': createAccount().org });
  const { store } = createTestStore({ api: server });

  await store.dispatch(
    api.endpoints.updateOrg.initiate({ updateOrgRequest: body }),
  );

  expect(server.getRequests('PATCH /org')).toMatchObject([
    { body, timeoutMs: expectedTimeoutMs },
  ]);
});
