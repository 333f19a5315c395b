/**
 * Wraps `task` so that its runs never overlap. Calls made during a run share one
 * further run, so each caller awaits a run that started after its call.
 */
export function createSerialTask(
  task: () => Promise<void>,
): () => Promise<void> {
  let latestRun: Promise<void> = Promise.resolve();
  let isRunPending = false;

  const startRun = (): Promise<void> => {
    isRunPending = false;
    return task();
  };

  return () => {
    if (!isRunPending) {
      isRunPending = true;
      latestRun = latestRun.then(startRun, startRun);
    }
    return latestRun;
  };
}
