// The system runs this task when it chooses, every 15 minutes at best.
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'ridgebook.sync';

let appIsOpen = false;
let announceOpening;
const opening = new Promise((resolve) => (announceOpening = resolve));
let closedRun = null;
let openWork = null;

/** Call as the bundle loads. `whileClosed(opening)` is the work if the app itself has not started. */
export function defineBackgroundTask(whileClosed) {
  defineTask(TASK, async () => {
    try {
      await (appIsOpen ? openWork?.() : (closedRun = whileClosed(opening)));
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
  registerTaskAsync(TASK, { minimumInterval: 15 }).catch((error) =>
    console.warn('Background sync is not available', error),
  );
  return () => {
    openWork = null;
  };
}
