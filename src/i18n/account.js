export const account = {
  notBackedUp:
    'Your work is on this device only and is not backed up. Professional syncs it to the cloud.',
};
