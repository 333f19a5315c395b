import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createApiError, mockApi, renderScreen } from '../../../testing';
import { SitesScreen } from './SitesScreen';

async function saveSiteName(buttonName, siteName) {
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
  fireEvent.changeText(await screen.findByLabelText('Site name'), siteName);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

it('renames a site', async () => {
  const route = 'PATCH /sites/site-1';
  const api = mockApi({ [route]: { id: 'site-1', name: 'Depot' } });
  renderScreen(SitesScreen, { api });

  await saveSiteName('Main site', 'Depot');

  await waitFor(() =>
    expect(api.getRequests(route)[0]?.body).toEqual({ name: 'Depot' }),
  );
});

it('says that the name of a new site is taken', async () => {
  const api = mockApi({
    'POST /sites': createApiError(409, 'site_name_taken'),
  });
  renderScreen(SitesScreen, { api });

  await saveSiteName('Add site', 'main site');

  expect(
    await screen.findByText('A site already has this name'),
  ).toBeOnTheScreen();
});
