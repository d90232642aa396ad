import { create } from 'zustand';

/** The `id` and the props of the `VideoStampPage` that should be running on a phone, if any. */
export const useVideoJob = create(() => ({ job: null }));
