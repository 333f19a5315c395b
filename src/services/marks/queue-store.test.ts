import { createFakeAdapters } from '../../testing/fakeAdapters';
import { createNewMark } from '../../testing/markServer';
import { QueueStore } from './queue-store';

const ownerKey = 'org:org-1';
const photoUri = 'file:///cache/photo.jpg';

it('keeps a mark across a restart', async () => {
  const adapters = createFakeAdapters();
  const mark = createNewMark(1, { typeOverridden: true });
  await new QueueStore(adapters).insertMark(ownerKey, mark, photoUri);

  const storedMark = await new QueueStore(adapters).findNextMark(ownerKey);

  expect(storedMark).toEqual({
    ...mark,
    photoPath: 'queued-photos/mark-1.jpg',
    attempts: 0,
    rejectionCode: null,
  });
});

it('deletes only the photos without a mark at the next start', async () => {
  const adapters = createFakeAdapters();
  await new QueueStore(adapters).insertMark(
    ownerKey,
    createNewMark(1),
    photoUri,
  );
  await adapters.files.moveToDocuments(photoUri, 'queued-photos/orphan.jpg');

  await new QueueStore(adapters).countMarks('user:another-owner');

  expect(await adapters.files.listDocuments('queued-photos')).toEqual([
    'mark-1.jpg',
  ]);
});

it('leaves no photo when the row cannot be written', async () => {
  const adapters = createFakeAdapters();
  const database = await adapters.openQueueDatabase();
  jest.spyOn(database, 'run').mockRejectedValue(new Error('disk is full'));

  await expect(
    new QueueStore(adapters).insertMark(ownerKey, createNewMark(1), photoUri),
  ).rejects.toThrow('disk is full');

  expect(await adapters.files.listDocuments('queued-photos')).toEqual([]);
});

it('opens the database again after a failure', async () => {
  const adapters = createFakeAdapters();
  jest
    .spyOn(adapters, 'openQueueDatabase')
    .mockRejectedValueOnce(new Error('disk is full'));
  const store = new QueueStore(adapters);
  await expect(store.countMarks(ownerKey)).rejects.toThrow();

  expect(await store.countMarks(ownerKey)).toEqual({
    queuedCount: 0,
    setAsideCount: 0,
  });
});

it('refuses a database from a later release', async () => {
  const adapters = createFakeAdapters();
  await (
    await adapters.openQueueDatabase()
  ).execute('PRAGMA user_version = 99');

  await expect(new QueueStore(adapters).countMarks(ownerKey)).rejects.toThrow(
    'unsupported queue schema version: expected at most 2, got 99',
  );
});

it('keeps the marks and photos of schema version 1', async () => {
  const adapters = createFakeAdapters();
  const photoPath = 'queued-photos/mark-1.jpg';
  await adapters.files.writeDocument(photoPath, btoa('face'));
  const database = await adapters.openQueueDatabase();
  await database.execute(`
    CREATE TABLE queued_marks (
      sequence INTEGER PRIMARY KEY AUTOINCREMENT, id TEXT NOT NULL UNIQUE,
      owner_key TEXT NOT NULL, employee_id TEXT NOT NULL, employee_name TEXT NOT NULL,
      type TEXT NOT NULL, type_overridden INTEGER NOT NULL, at TEXT NOT NULL,
      face_count INTEGER NOT NULL, pin_proof TEXT, device_id TEXT,
      photo_path TEXT NOT NULL, attempts INTEGER NOT NULL DEFAULT 0, rejection_code TEXT
    );
    INSERT INTO queued_marks VALUES (1, 'mark-1', '${ownerKey}', 'employee-1', 'Amara', 'in',
      0, '2027-01-14T09:00:00Z', 1, NULL, NULL, '${photoPath}', 3, NULL);
    PRAGMA user_version = 1;`);
  const store = new QueueStore(adapters);

  const mark = await store.findNextMark(ownerKey);
  await store.restorePhoto(mark);

  expect(mark).toMatchObject({ id: 'mark-1', photoPath, attempts: 3 });
  expect(
    await adapters.files.readText(adapters.files.getDocumentUri(photoPath)),
  ).toBe('face');
});
