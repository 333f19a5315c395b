import { openDatabaseAsync } from 'expo-sqlite';
import { openQueueDatabase } from './queueDatabase';

const mockDatabase = {
  execAsync: jest.fn(),
  runAsync: jest.fn(),
  getAllAsync: jest.fn(),
};

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(async () => mockDatabase),
}));

it('opens the file that holds the queued marks', async () => {
  await openQueueDatabase();

  expect(openDatabaseAsync).toHaveBeenCalledWith('mark-queue.db');
});

it('passes a script to execAsync, which runs every statement', async () => {
  const database = await openQueueDatabase();

  await database.execute('BEGIN; COMMIT;');

  expect(mockDatabase.execAsync).toHaveBeenCalledWith('BEGIN; COMMIT;');
});

it('binds the parameters of a statement', async () => {
  const database = await openQueueDatabase();

  await database.run('DELETE FROM marks WHERE id = ?', ['a']);

  expect(mockDatabase.runAsync).toHaveBeenCalledWith(
    'DELETE FROM marks WHERE id = ?',
    ['a'],
  );
});

it('returns the rows of a query without parameters', async () => {
  const database = await openQueueDatabase();
  mockDatabase.getAllAsync.mockResolvedValue([{ id: 'a' }]);

  expect(await database.selectAll('SELECT id')).toEqual([{ id: 'a' }]);
  expect(mockDatabase.getAllAsync).toHaveBeenCalledWith('SELECT id', []);
});
