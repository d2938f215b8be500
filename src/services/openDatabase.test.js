import { openDatabaseAsync } from 'expo-sqlite';
import { openDatabase } from './openDatabase';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

test('opens aminote.db in the default directory, which the iOS backup excludes', async () => {
  await openDatabase();

  expect(openDatabaseAsync).toHaveBeenCalledWith('aminote.db');
});
