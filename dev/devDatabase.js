import { migrateDatabase } from '../src/db/migrations';
import { getProfile } from '../src/db/profileRepository';
import { replaceUserData } from '../src/db/userData';
import { openDatabase } from '../src/services/openDatabase';
import { toDateKey } from '../src/utils/dates';
import { buildScenario } from './scenarios';

/**
 * Opens the real database. `scenario` fills it when it has no profile, so that data survives a
 * reload. `fault` is `openFails` or `writeFails`.
 */
export async function openDevDatabase({ scenario, fault }) {
  if (fault === 'openFails') {
    throw new Error('Injected database fault: openFails');
  }
  const connection = await openDatabase();
  if (scenario) {
    await seedDatabase(connection, buildScenario(scenario, toDateKey(new Date())));
  }
  if (fault === 'writeFails') {
    await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA query_only = ON');
  }
  return connection;
}

async function seedDatabase(connection, userData) {
  await migrateDatabase(connection);
  if (!(await getProfile(connection))) {
    await connection.withTransactionAsync(() => replaceUserData(connection, userData));
  }
}
