import { endClosedRun } from './background';

/** A phone runs one copy of the app, so the database is its own once a background run has let go. */
export const claimDatabase = () => endClosedRun().then(() => true);
