/** A phone has no address bar to clear. */
export const clearAddress = () => undefined;
