export const account = {
  title: 'Account',
  notBackedUp:
    'Your work is on this device only and is not backed up. Professional syncs it to the cloud.',
  name: 'Name',
  addName: 'Add your name',
  editName: 'Your name',
  nameHint: 'Admins see it on your photos, tasks and log entries.',
  role: 'Role',
  roles: { admin: 'Admin', field: 'Field worker' },
  workspace: 'Workspace',
  deviceOnly:
    'No server is set, so there is no account: this workspace lives on this device alone.',
  version: 'Ridgebook %{version}',
  signOut: 'Sign out',
  signOutTitle: 'Sign out with unsynced work?',
  signOutMessage:
    'Some of your work is only on this device. It stays here, hidden from other accounts, until you sign in again as %{email}.',
  workspaces: 'Workspaces',
  switch: 'Switch workspace',
  newWorkspace: 'New workspace',
  noAccountYet: 'On this device only. Opening it adds it to your account.',
  mfa: {
    title: 'Two-step sign-in',
    security: 'Security',
    summary: 'A code from an authenticator app',
    offTitle: 'Two-step sign-in is off',
    offMessage:
      'Turn it on, and signing in also takes a code from an authenticator app on your phone.',
    onTitle: 'Two-step sign-in is on',
    onMessage: 'Each sign-in takes a code from your authenticator app. Enter one to turn it off.',
    setUp: 'Set up',
    turnOn: 'Turn on',
    turnOff: 'Turn off',
    scan: '1. Add Ridgebook to your authenticator',
    scanHint:
      'Scan the code, or copy the key if the authenticator is on this phone. Keep the key somewhere safe in case you lose the phone.',
    qr: 'QR code for your authenticator app',
    secret: 'Setup key',
    copy: 'Copy key',
    copied: 'Key copied',
    check: '2. Enter the code that it shows',
  },
};
