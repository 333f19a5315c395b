import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { useUserConnection } from '../../hooks/useUserConnection';
import {
  createEmployee,
  createNetworkError,
  createPage,
  mockApi,
  renderScreen,
} from '../../testing';
import { api as cachedApi, useListEmployeesQuery } from '.';
import { useGetLiveBoardQuery } from './liveApi';

const employees = Array.from({ length: 10_000 }, (_, index) =>
  createEmployee({ id: `e${index}`, name: `Employee ${index}` }),
);
const live = {
  date: '2027-01-14',
  items: employees.map(({ id, name, siteId }) => ({
    employeeId: id,
    name,
    siteId,
  })),
};

function LastEmployees() {
  useUserConnection();
  const listed = useListEmployeesQuery({}).data?.items.at(-1);
  const entry = useGetLiveBoardQuery().data?.entries.at(-1);
  return <Text>{`${listed?.name}, ${entry?.name}`}</Text>;
}

async function renderLoaded(routes) {
  const api = mockApi({
    'GET /employees': createPage(employees),
    'GET /live': live,
    ...routes,
  });
  const { store } = renderScreen(LastEmployees, { api });
  await screen.findByText('Employee 9999, Employee 9999');
  const countRequests = () => ({
    list: api.getRequests('GET /employees').length,
    live: api.getRequests('GET /live').length,
  });
  const emitChange = data =>
    act(async () => api.emitEvent('employee:changed', data));
  return { api, store, countRequests, emitChange };
}

const renamed = createEmployee({ id: 'e9999', name: 'Renamed' });

it('renames one employee of 10,000 without refetching a list', async () => {
  const { countRequests, emitChange } = await renderLoaded({
    'GET /employees/e9999': renamed,
  });

  await emitChange({ employeeId: 'e9999' });

  expect(await screen.findByText('Renamed, Renamed')).toBeVisible();
  expect(countRequests()).toEqual({ list: 1, live: 1 });
});

it('adds a new employee to the directory and refetches only Live', async () => {
  const { countRequests, emitChange } = await renderLoaded({
    'GET /employees/new': createEmployee({ id: 'new', name: 'New' }),
  });

  await emitChange({ employeeId: 'new' });

  expect(await screen.findByText(/^New,/)).toBeVisible();
  expect(countRequests()).toEqual({ list: 1, live: 2 });
});

it.each([
  ['names no employee', {}],
  ['names one who cannot be fetched', { employeeId: 'e1' }],
])('refetches the directory when the event %s', async (_case, data) => {
  const { api, emitChange } = await renderLoaded({
    'GET /employees/e1': createNetworkError(),
  });
  api.routes['GET /employees'] = createPage([renamed]);

  await emitChange(data);

  expect(await screen.findByText(/^Renamed,/)).toBeVisible();
});

it('refetches the directory after a save while the socket is down', async () => {
  const { api, store } = await renderLoaded({
    'PATCH /employees/e9999': renamed,
  });
  api.routes['GET /employees'] = createPage([renamed]);

  await act(() =>
    store.dispatch(
      cachedApi.endpoints.updateEmployee.initiate({
        id: 'e9999',
        updateEmployeeRequest: { name: 'Renamed' },
      }),
    ),
  );

  expect(await screen.findByText(/^Renamed,/)).toBeVisible();
});
