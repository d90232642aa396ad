import { rpc } from '../database.js';
import { portalAddress } from './address.js';

/** A document's `{ token, url, expiresAt }`, if `caller` is an admin who may share it. */
export async function issueLink(caller, { documentId, utcOffsetMinutes = 0, reissue = false }) {
  const linkTo = portalAddress({
    PORTAL_URL: Deno.env.get('PORTAL_URL'),
    SUPABASE_URL: Deno.env.get('SUPABASE_URL'),
  });
  const link = await rpc(caller, 'issue_portal_link', {
    p_document_id: documentId,
    p_utc_offset_minutes: utcOffsetMinutes,
    p_reissue: reissue,
  });
  return { ...link, url: linkTo(link.token) };
}
