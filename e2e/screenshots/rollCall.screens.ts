import { pressButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { expectText } from '../support/station';

const names = [
  'Amara Okafor',
  'Jonas Berg',
  'Lena Fischer',
  'María de los Ángeles Fernández-Villaverde',
  'Mei Tanaka',
  'Ravi Menon',
];

test('a roll call', async ({ org, openPhone }) => {
  const warehouse = await org.createSite('North Warehouse');
  await org.createSite('Harbour Shop');
  const stations = [
    await org.pairStation(),
    await org.pairStation('Loading dock', warehouse.id),
  ];
  for (const [index, name] of names.entries()) {
    await stations[index % 2].recordMark(await org.createEmployee({ name }));
  }
  const phone = await openPhone({ signedInAs: org.admin });
  const toggleCheck = (name: string) =>
    phone.page.getByRole('checkbox', { name }).click();
  let selectedSite = 'All sites';
  async function selectSite(name: string) {
    await pressButton(phone.page, selectedSite);
    await phone.page.getByRole('dialog').getByRole('radio', { name }).click();
    await expect(phone.page.getByRole('dialog')).toBeHidden();
    selectedSite = name;
  }
  await expectText(phone, 'Amara Okafor');
  await phone.captureScreen('live');

  await pressButton(phone.page, 'Roll call');
  await toggleCheck('Amara Okafor');
  await toggleCheck('Lena Fischer');
  await phone.captureScreen('list');
  await pressButton(phone.page, 'Start again');
  await phone.captureScreen('start-again');
  await pressButton(phone.page, 'Cancel');
  await selectSite('Harbour Shop');
  await expectText(phone, 'Nobody is clocked in');
  await phone.captureScreen('empty');
  await selectSite('Main site');
  await toggleCheck('Not accounted for');
  await toggleCheck('Mei Tanaka');
  await expectText(phone, 'Everyone is accounted for');
  await phone.captureScreen('all-safe');

  await selectSite('North Warehouse');
  await phone.setAirplaneMode(true);
  await phone.restart();
  await pressButton(phone.page, 'Roll call');
  await expect(phone.page.getByText(/^Last updated/)).toBeVisible();
  await phone.captureScreen('offline');
});

test('a roll call that was never loaded', async ({ org, openPhone }) => {
  const phone = await openPhone();
  await phone.failRequests('GET /roll-call');
  const releaseRequests = await phone.holdRequests('GET /roll-call');
  await phone.signIn(org.admin);
  await pressButton(phone.page, 'Roll call');
  await phone.captureScreen('loading');
  await releaseRequests();
  await expectText(phone, 'Couldn’t load this');
  await phone.captureScreen('error');
});
