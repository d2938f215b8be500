import { buildEntry } from '../../tests/support/builders';
import { openSeededConnection } from '../../tests/support/testDatabase';
import { entryTable } from './entryRepository';

function buildEntries(entryCount) {
  return Array.from({ length: entryCount }, () => buildEntry());
}

test.each(["'); DROP TABLE entries; --", '" OR 1 = 1', '?, :name, $1', 'NULL', '007'])(
  'the name %j is stored as text',
  async (name) => {
    const connection = await openSeededConnection();

    await entryTable.upsertRecords(connection, [buildEntry({ name })]);

    expect(await entryTable.selectRecords(connection)).toMatchObject([{ name }]);
  },
);

test.each([0, 200, 201])('a batched insert of %d records writes each one', async (entryCount) => {
  const connection = await openSeededConnection();
  const entries = buildEntries(entryCount);

  await entryTable.upsertRecords(connection, entries);

  expect(await entryTable.selectRecords(connection, 'ORDER BY rowid')).toEqual(entries);
});

test('the fraction written is reported after each batch', async () => {
  const connection = await openSeededConnection();
  const fractions = [];

  await entryTable.upsertRecords(connection, buildEntries(500), (fraction) =>
    fractions.push(fraction),
  );

  expect(fractions).toEqual([0.4, 0.8, 1]);
});
