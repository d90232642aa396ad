// Answers `{ url, expiresAt }` for `{ documentId, utcOffsetMinutes, reissue }`.
import { serveCalls } from '../_shared/handler.js';
import { issueLink } from '../_shared/portal/link.js';

serveCalls(async ({ caller, body }) => {
  const { url, expiresAt } = await issueLink(caller, body);
  return { url, expiresAt };
});
