import { createWriteQueue, RETRY_DELAY_MS } from '../../storage/writeQueue';
import { createFakeClock } from '../support/fakeClock';
import { waitForStorage } from '../support/launchStores';

function setUpQueue() {
  const clock = createFakeClock();
  const onFailureChange = jest.fn();
  return { clock, onFailureChange, ...createWriteQueue({ clock, onFailureChange }) };
}

const createJobThatFailsOnce = () => jest.fn().mockRejectedValueOnce(new Error('disk is full'));

test('a job starts only after the previous one has finished', async () => {
  const { enqueueJob } = setUpQueue();
  const calls = [];
  enqueueJob('first', () => waitForStorage().then(() => calls.push('first')));
  await enqueueJob('second', async () => calls.push('second'));
  expect(calls).toEqual(['first', 'second']);
});

test('a newer job replaces the waiting job of its subject', async () => {
  const { enqueueJob } = setUpQueue();
  const calls = [];
  enqueueJob('settings', async () => calls.push('stale'));
  await enqueueJob('settings', async () => calls.push('current'));
  expect(calls).toEqual(['current']);
});

test('a failed job is reported until its retry succeeds', async () => {
  const { clock, enqueueJob, onFailureChange } = setUpQueue();
  await enqueueJob('settings', createJobThatFailsOnce());
  clock.advance(RETRY_DELAY_MS);
  await waitForStorage();
  expect(onFailureChange.mock.calls).toEqual([[true], [false]]);
});

test('a failed job does not block another subject', async () => {
  const { enqueueJob } = setUpQueue();
  const deletion = jest.fn();
  enqueueJob('settings', createJobThatFailsOnce());
  await enqueueJob('session:1', deletion);
  expect(deletion).toHaveBeenCalledTimes(1);
});

test('a failed job is not retried over a newer write', async () => {
  const { clock, enqueueJob } = setUpQueue();
  const staleJob = createJobThatFailsOnce();
  await enqueueJob('settings', staleJob);
  await enqueueJob('settings', jest.fn());
  clock.advance(RETRY_DELAY_MS);
  await waitForStorage();
  expect(staleJob).toHaveBeenCalledTimes(1);
});

test('no timer remains once every write has succeeded', async () => {
  const { clock, enqueueJob } = setUpQueue();
  await enqueueJob('settings', createJobThatFailsOnce());
  await enqueueJob('settings', jest.fn());
  expect(clock.countPendingCallbacks()).toBe(0);
});
