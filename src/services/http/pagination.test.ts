import { mockApi } from '../../testing/mockApi';
import { HttpClient } from './http-client';
import { fetchAllPages } from './pagination';

it('joins the items of every page in order', async () => {
  const pagesByCursor = {
    first: { items: [1, 2], nextCursor: 'second' },
    second: { items: [3], nextCursor: 'third' },
    third: { items: [4], nextCursor: null },
  };
  const api = mockApi({
    'GET /sites': ({ params }) => pagesByCursor[params.cursor ?? 'first'],
  });
  const http = new HttpClient(api.transport, { getAccessToken: () => 'token' });

  expect(await fetchAllPages(http, { url: '/sites' })).toEqual({
    items: [1, 2, 3, 4],
    nextCursor: null,
  });
});
