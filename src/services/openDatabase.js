import { openDatabaseAsync } from 'expo-sqlite';

export function openDatabase() {
  return openDatabaseAsync('aminote.db');
}
