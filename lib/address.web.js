/** Drops the path of a workspace that is closing, so that the next one opens on its first tab. */
export const clearAddress = () => history.replaceState(null, '', '/');

export const readAddress = () => location.href;
