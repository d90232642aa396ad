// A browser runs nothing once its tab is closed.
export const defineBackgroundTask = () => undefined;

export const runInBackground = () => () => undefined;
