// A membership is one account's copy of one workspace on this device. Its `userId` is null while
// the workspace belongs to the device alone.
import { tablePrefix } from './scope';

export const mediaFolder = (membership) => `media/${membership.key}`;

export const listMemberships = (device, userId) =>
  device.db.all('select * from memberships where userId is ? order by key', [userId]);

export async function saveMembership(device, { userId, workspaceId, memberId, name }) {
  return device.db.first(
    `insert into memberships (userId, workspaceId, memberId, name) values (?, ?, ?, ?)
     on conflict (userId, workspaceId) do update set memberId = excluded.memberId, name = excluded.name
     returning *`,
    [userId, workspaceId, memberId, name],
  );
}

/** Deletes the copy's tables and media. The caller has made sure that nothing unsent is in it. */
export async function eraseMembership(device, membership) {
  await device.db.transaction(async (tx) => {
    const owned = await tx.all(
      "select name from sqlite_master where type = 'table' and name glob ?",
      [`${tablePrefix(membership)}*`],
    );
    for (const { name } of owned) await tx.exec(`drop table ${name}`);
    await tx.run('delete from memberships where key = ?', [membership.key]);
  });
  await device.files.removeFolder(mediaFolder(membership));
}
