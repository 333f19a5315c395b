import { createFakeKeyValueStorage } from '../../testing/fakeAdapters';
import { createRosterEmployee } from '../../testing/station';
import { Roster } from './roster';

function createRoster(items, storage = createFakeKeyValueStorage()) {
  const roster = new Roster(storage);
  roster.applyPage({ items, nextCursor: 'cursor-1' });
  return roster;
}

it('finds a code in any letter case', () => {
  const roster = createRoster([createRosterEmployee({ code: 'aB7' })]);

  expect(roster.findByCode('Ab7')?.name).toBe('Amara Okafor');
});

it('distinguishes leading zeros', () => {
  const roster = createRoster([createRosterEmployee({ code: '0042' })]);

  expect(roster.findByCode('42')).toBeUndefined();
});

it("does not find an employee's former code", () => {
  const roster = createRoster([createRosterEmployee({ code: '1' })]);

  roster.applyPage({
    items: [createRosterEmployee({ code: '2' })],
    nextCursor: 'cursor-2',
  });

  expect(roster.findByCode('1')).toBeUndefined();
});

it('keeps the later mark when an earlier one arrives', () => {
  const lastMark = { type: 'out', at: '2026-07-13T17:00:00Z' };
  const roster = createRoster([createRosterEmployee({ lastMark })]);

  roster.applyMark('employee-1', { type: 'in', at: '2026-07-13T09:00:00Z' });

  expect(roster.findById('employee-1')?.lastMark).toEqual(lastMark);
});

it('writes only the changed employee of 10,000', () => {
  const storage = createFakeKeyValueStorage();
  const employee = createRosterEmployee();
  const items = Array.from({ length: 10_000 }, (_, index) => ({
    ...employee,
    id: `employee-${index}`,
    code: String(index),
  }));
  const roster = createRoster(items, storage);
  const setString = jest.spyOn(storage, 'setString');

  roster.applyPage({ items: [items[7]], nextCursor: 'cursor-2' });

  expect(setString.mock.calls.map(([key]) => key)).toEqual([
    'employee:employee-7',
    'code:7',
    'cursor',
  ]);
});
