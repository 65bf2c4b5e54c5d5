/**
 * Wraps `task` so that its runs never overlap. Calls made during a run share
 * one further run, which starts after it. `task` must not reject.
 */
export function coalesceCalls<Args extends unknown[]>(
  task: (...args: Args) => Promise<void>,
): (...args: Args) => Promise<void> {
  let currentRun = Promise.resolve();
  let queuedRun: Promise<void> | null = null;
  return (...args) => {
    queuedRun ??= currentRun.then(() => {
      queuedRun = null;
      currentRun = task(...args);
      return currentRun;
    });
    return queuedRun;
  };
}
