import { expect, it, onTestFinished, vi } from 'vitest';
import { createLogger } from '../logger.ts';
import { Scheduler } from './scheduler.ts';

function startTask(overrides) {
  const scheduler = new Scheduler(createLogger('silent'));
  scheduler.add({ name: 'task', intervalMs: 1, ...overrides });
  scheduler.start();
  onTestFinished(() => scheduler.stop());
  return scheduler;
}

it('runs a task again after a failure', async () => {
  const run = vi.fn().mockRejectedValue(new Error('Injected failure'));

  startTask({ run });

  await expect.poll(() => run.mock.calls.length).toBeGreaterThan(1);
});

it('repeats a task without its interval while work remains', async () => {
  const run = vi.fn().mockResolvedValueOnce(true).mockResolvedValue(false);

  startTask({ run, intervalMs: 3_600_000 });

  await expect.poll(() => run).toHaveBeenCalledTimes(2);
});

it('stops between batches although work remains', async () => {
  const run = vi.fn().mockResolvedValue(true);

  await startTask({ run }).stop();

  expect(run).toHaveBeenCalledOnce();
});

it('starts further runs while one is blocked', async () => {
  let unblock;
  const run = vi
    .fn()
    .mockReturnValueOnce(new Promise(resolve => (unblock = resolve)))
    .mockResolvedValue(false);

  startTask({ run, concurrency: 2 });
  onTestFinished(() => unblock(false));

  await expect.poll(() => run.mock.calls.length).toBeGreaterThan(2);
});
