export const RECENT_THUMBNAIL_COUNT = 4;

/** Resolves to `{ [projectId]: fileIds }`: the thumbnails of each project's newest evidence. */
export async function listRecentThumbnailIds(reader, projectIds) {
  const rows = await reader.all(
    `select e.projectId,
       (select id from {files} where ownerId = e.id and variant = 'thumb'
        order by localPath is null, createdAt desc limit 1) as fileId
     from json_each(?) project join {evidence} e on e.id in (
       select id from {evidence} where projectId = project.value and deletedAt is null
       order by capturedAt desc limit ${RECENT_THUMBNAIL_COUNT})
     order by e.capturedAt desc`,
    [JSON.stringify(projectIds)],
  );
  const fileIdsByProject = {};
  for (const { projectId, fileId } of rows) {
    if (fileId) fileIdsByProject[projectId] = [...(fileIdsByProject[projectId] ?? []), fileId];
  }
  return fileIdsByProject;
}
