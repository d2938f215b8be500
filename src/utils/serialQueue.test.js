import { createSerialQueue } from './serialQueue';

test('a task starts only after the previous one has finished', async () => {
  const enqueue = createSerialQueue();
  const events = [];
  async function runTask(name) {
    events.push(`start ${name}`);
    await Promise.resolve();
    events.push(`end ${name}`);
  }

  await Promise.all([enqueue(() => runTask('first')), enqueue(() => runTask('second'))]);

  expect(events).toEqual(['start first', 'end first', 'start second', 'end second']);
});

test('a rejection reaches only the caller of the failed task', async () => {
  const enqueue = createSerialQueue();

  const results = await Promise.allSettled([
    enqueue(() => Promise.reject(new Error('Task failed'))),
    enqueue(async () => 42),
  ]);

  expect(results).toEqual([
    { status: 'rejected', reason: new Error('Task failed') },
    { status: 'fulfilled', value: 42 },
  ]);
});
