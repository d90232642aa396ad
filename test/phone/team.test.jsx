// The server here is a stand-in, so this shows what the screens do with its answers. The calls
// themselves are tested against Supabase in test/server.
import { render, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { randomUUID } from 'node:crypto';
import { Platform, Share } from 'react-native';
import App from '../../App';
import { openTo, screens, tabs } from '../../app/shell/routes';
import { deviceParts } from '../../lib/device';
import { supabase } from '../../lib/supabase';
import { recordPayment } from '../../src/features/payments/api';
import { saveProject } from '../../src/features/projects/api';
import { readCrews } from '../../src/features/team/assignments';
import { installWorkspace } from '../../src/features/workspaces/api';
import { accessOf } from '../../src/shared/access/access';
import { openDevice } from '../../src/shared/db/database';
import { listMemberships } from '../../src/shared/db/memberships';
import { putRows } from '../../src/shared/db/rows';
import { deviceValues } from '../../src/shared/db/values';
import { addInvoice } from '../support/documents';
import { addPhoto } from '../support/evidence';
import { press, pressHardwareBack, type } from './support/app';
import { phone } from './support/phone';

jest.mock('../../lib/supabase', () => ({
  supabase: { auth: {}, functions: {} },
  endSession: async () => undefined,
}));

const share = jest.spyOn(Share, 'share').mockResolvedValue({});

const CODE = '7KQ2M-X9D4T';
const hoursAgo = (hours) => new Date(Date.now() - hours * 3_600_000).toISOString();
const row = (values) => ({
  id: randomUUID(),
  createdAt: hoursAgo(9),
  editedAt: hoursAgo(9),
  ...values,
});
const user = { id: randomUUID(), email: 'sam@example.com' };
const workspace = row({ name: 'Summit Roofing', currency: 'USD', plan: 'premium' });
const joined = (name, email, role) =>
  row({ name, email, role, status: 'active', joinedAt: hoursAgo(9) });
const sam = { ...joined('Sam Ortiz', user.email, 'admin'), userId: user.id };
const lee = joined('Lee Park', 'lee@example.com', 'field');

/** A signed-in phone whose server has these answers by RPC name, and otherwise cannot be reached. */
async function phoneWith(answers) {
  const unreachable = { error: { message: 'Network request failed' }, status: 0 };
  const noRows = Object.assign(Promise.resolve({ data: [] }), { match: () => noRows });
  supabase.auth.getSession = async () => ({ data: { session: { user } } });
  supabase.from = () => ({ select: () => noRows });
  supabase.functions.invoke = async () => unreachable;
  supabase.rpc = jest.fn(async (name) => (name in answers ? { data: answers[name] } : unreachable));
  const device = await openDevice(await deviceParts());
  await deviceValues(device).setValue('user', user);
  return device;
}

async function launchAsAdmin(answers) {
  const device = await phoneWith(answers);
  const store = await installWorkspace(device, { workspace, member: sam });
  await store.transaction((tx) => putRows(tx, 'members', [lee]));
  const project = await saveProject(store, { name: 'Hail damage' });
  await addPhoto(store, project.id);
  await recordPayment(store, {
    documentId: (await addInvoice(store)).id,
    amount: 12000,
    method: 'cash',
  });
  render(<App />);
  return { device, crew: async () => (await readCrews(store, [project.id]))[project.id] };
}

const see = async (text) => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();

test('an admin assigns, invites, passes a code on, edits access and removes', async () => {
  const ana = row({ email: 'ana@example.com', role: 'field', status: 'invited' });
  const { crew } = await launchAsAdmin({
    invite_members: [{ ...ana, inviteCode: CODE, inviteExpiresAt: hoursAgo(-14 * 24) }],
    read_member: [{ ...lee, lastSyncAt: hoursAgo(3) }],
    remove_member: [{ ...lee, status: 'removed' }],
  });

  await press(/Hail damage/);
  await press('Crew: 0 assigned');
  await press(/Lee Park/, 'checkbox');
  await press('Invite');
  await type('E-mail addresses', 'ana.example.com');
  await press('Send');
  await see(/“ana.example.com” is not an e-mail address/);
  await type('E-mail addresses', ' ANA@example.com\n');
  await press('Send');
  await see(/did not go out. The invitation is kept/);
  await press('Share the invitation for ana@example.com');
  await waitFor(() =>
    expect(share.mock.lastCall[0].message).toContain(`ridgebook://join?code=${CODE}`),
  );
  expect((await crew()).sort()).toEqual([ana.id, lee.id].sort());

  await press('Done');
  await press('Back');
  await press('More', 'tab');
  await press('Team');
  await see('3 of 25 seats');
  await press(/Project access/);
  await screen.findAllByRole('checkbox', { checked: true });
  await press('Lee Park on Hail damage', 'checkbox');
  await screen.findByRole('checkbox', { checked: false });
  expect(await crew()).toEqual([ana.id]);

  await press('Back');
  await press(/Lee Park/);
  await press('Remove from team');
  await see(/Their last sync was 3 hours ago/);
  await press('Remove');
  await see('2 of 25 seats');
  await see('Former members');
});

test('an admin assigns a project from the worker’s screen', async () => {
  const { crew: getCrewIds } = await launchAsAdmin({});
  await press('More', 'tab');
  await press('Team');
  await press(/Lee Park/);
  await press('Assign projects');
  await press(/Hail damage/, 'checkbox');
  await screen.findByRole('checkbox', { checked: true });
  expect(await getCrewIds()).toEqual([lee.id]);
});

test('an invitation’s link leads past Create Workspace to a worker’s projects', async () => {
  const link = `ridgebook://join?code=${CODE}`;
  phone.link = link;
  await phoneWith({ accept_invitation: { workspace, member: { ...sam, role: 'field' } } });
  render(<App />);

  await screen.findByDisplayValue(CODE);
  await type('Your name', 'Sam Ortiz');
  await press('Join workspace');

  await see('Getting your projects');
  expect(screen.queryByRole('tab', { name: 'Money' })).toBeNull();
});

test('these are all the screens that exist for a field worker', () => {
  const access = accessOf(
    { plan: 'premium', role: 'field', status: 'active' },
    { userId: user.id },
  );
  expect(
    openTo(access, [...tabs, ...screens])
      .map(({ name }) => name)
      .sort(),
  ).toEqual(
    'Account Annotate Capture Join More NewWorkspace Project Projects SignInAgain Sync TwoStep Viewer'.split(
      ' ',
    ),
  );
});

async function openAccountAsLastAdmin() {
  const departures = [
    { workspaceId: workspace.id, name: workspace.name, outcome: 'handOver', successors: [lee] },
  ];
  const { device } = await launchAsAdmin({
    list_departures: departures,
    get leave_workspace() {
      return void departures.pop();
    },
    list_closed_files: [],
    delete_account: null,
  });
  await press('More', 'tab');
  await press('Account');
  return device;
}

async function handOverToLee(action) {
  await press(action);
  await see('This is required.');
  await press(/^Hand over to/);
  await press(/Lee Park/, 'radio');
  await press(action);
  const args = { p_workspace_id: workspace.id, p_successor_id: lee.id };
  await waitFor(() => expect(supabase.rpc).toHaveBeenCalledWith('leave_workspace', args));
}

test('the last admin hands over and leaves, then sends on what never uploaded', async () => {
  const device = await openAccountAsLastAdmin();
  await press('Leave this workspace');
  await see(/\d changes have not reached it/);
  await handOverToLee('Leave');

  await press(/^Share the original/);
  await waitFor(() => expect(shareAsync.mock.lastCall[0]).toMatch(/original\.jpg$/));
  await press(/Share 1 payment entry/);
  expect(share.mock.lastCall[0].message).toMatch(/Cash · \$120\.00 · INV-/);
  await press('Delete the unsent work');
  await press('Delete');
  await screen.findByRole('button', { name: 'Create workspace' });
  expect(await listMemberships(device, user.id)).toEqual([]);
});

test('back from a former member’s join form returns to their unsent work', async () => {
  await openAccountAsLastAdmin();
  await press('Leave this workspace');
  await handOverToLee('Leave');
  await press('Join with an invitation code');

  await (Platform.OS === 'android' ? pressHardwareBack() : press('Back'));

  await see('You are no longer in Summit Roofing');
});

test('deleting the account warns of unsent work, and needs a successor', async () => {
  const device = await openAccountAsLastAdmin();
  await press('Delete my account');
  await see(/2 captures or payments have not synced/);
  await type('Type your e-mail to confirm', 'Sam@example.com ');
  await handOverToLee('Delete');

  await see('Your account has been deleted');
  expect(await listMemberships(device, user.id)).toEqual([]);
});
