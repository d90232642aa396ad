/** A list's pull-to-refresh props. Lists reload by themselves, so without sync there are none. */
export const usePullToSync = () => ({});
