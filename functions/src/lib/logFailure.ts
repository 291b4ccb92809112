import { error as logError } from 'firebase-functions/logger';

/** Awaits `task` and logs a rejection, so that one failed step does not cancel the following steps. */
export async function logFailure(taskName: string, task: Promise<unknown>): Promise<void> {
  await task.catch((error: unknown) => logError(`${taskName} failed`, error));
}
