import { openSeededConnection } from '../../tests/support/testDatabase';
import { getScanCount, incrementScanCount } from './scanCounterRepository';

test.each([
  ['2027-01-31', 2],
  ['2027-02-01', 0],
])('after two scans on 2027-01-31, the count of %s is %d', async (date, expected) => {
  const connection = await openSeededConnection();

  await incrementScanCount(connection, '2027-01-31');
  await incrementScanCount(connection, '2027-01-31');

  expect(await getScanCount(connection, date)).toBe(expected);
});
