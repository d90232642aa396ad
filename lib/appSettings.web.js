// A page cannot link to the browser's site settings.
export const openAppSettings = null;
