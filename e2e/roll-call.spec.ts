import { pressButton } from './support/buttons';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { expectText } from './support/station';

function readStorage(phone: Phone) {
  return phone.page.evaluate(() => JSON.stringify(localStorage));
}

test('a roll call works after a cold start without a network', async ({
  org,
  openPhone,
}) => {
  const station = await org.pairStation();
  await station.recordMark(await org.createEmployee({ name: 'Amara Okafor' }));
  const ravi = await org.createEmployee({ name: 'Ravi Menon' });
  await org.createEmployee({ name: 'Jonas Berg' });
  const phone = await openPhone({ signedInAs: org.admin });
  await expectText(phone, 'Ravi Menon');
  await station.recordMark(ravi);
  await expect.poll(() => readStorage(phone)).toContain('Ravi Menon');

  await phone.setAirplaneMode(true);
  await phone.restart();
  await pressButton(phone.page, 'Roll call');
  await expect(phone.page.getByText(/^Last updated .* ago/)).toBeVisible();
  await phone.page.getByRole('checkbox', { name: 'Amara Okafor' }).click();
  await phone.restart();
  await pressButton(phone.page, 'Roll call');
  await pressButton(phone.page, 'Share roll call');

  expect((await phone.waitForShare()).text).toMatch(
    /Not accounted for \(1\)\n- Ravi Menon · 1002\n\nSafe \(1\)\n- Amara Okafor · 1001$/,
  );
});

test('signing out erases the roll call', async ({ org, openPhone }) => {
  const amara = await org.createEmployee({ name: 'Amara Okafor' });
  await (await org.pairStation()).recordMark(amara);
  const phone = await openPhone({ signedInAs: org.admin });
  await pressButton(phone.page, 'Roll call');
  await phone.page.getByRole('checkbox', { name: 'Amara Okafor' }).click();
  await expect.poll(() => readStorage(phone)).toContain(amara.id);

  await pressButton(phone.page, 'Back');
  await pressButton(phone.page, 'Settings');
  await phone.page.getByRole('button', { name: 'Sign out' }).click();
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();

  await expect.poll(() => readStorage(phone)).not.toContain(amara.id);
});
