// The system runs this task when it chooses, every 15 minutes at best.
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'ridgebook.sync';
const OPENING_MS = 10_000;

let appIsOpen = false;
let announceOpening;
const opening = new Promise((resolve) => (announceOpening = resolve));
let closedRun = null;
let openWork = null;
let announceWork;

/** iOS starts the whole app for the task, which has to wait until a workspace is open, if any is. */
async function runOpenWork() {
  if (!openWork) {
    let timer;
    await new Promise((resolve) => {
      announceWork = resolve;
      timer = setTimeout(resolve, OPENING_MS);
    });
    clearTimeout(timer);
  }
  await openWork?.();
}

/** Call as the bundle loads. `whileClosed(opening)` is the work if the app itself has not started. */
export function defineBackgroundTask(whileClosed) {
  defineTask(TASK, async () => {
    try {
      if (!appIsOpen) await (closedRun = whileClosed(opening));
      if (appIsOpen) await runOpenWork();
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.warn('The background task failed', error);
      return BackgroundTaskResult.Failed;
    }
  });
}

/** Resolves once a run that began while the app was closed has ended. No other begins after it. */
export function endClosedRun() {
  appIsOpen = true;
  announceOpening();
  return Promise.allSettled([closedRun]);
}

/** Schedules the task, with `work` as its work while the app is open. Returns what undoes that. */
export function runInBackground(work) {
  openWork = work;
  announceWork?.();
  registerTaskAsync(TASK, { minimumInterval: 15 }).catch((error) =>
    console.warn('Background sync is not available', error),
  );
  return () => {
    openWork = null;
  };
}
