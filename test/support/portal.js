import { STROKES } from './documents';

export const tokenOf = (link) => link.match(/[\da-f]{64}/)[0];

/** Loads a portal link as a browser would, without running its script. */
export async function openPortal(link) {
  const response = await fetch(link);
  const html = await response.text();

  /** Resolves to the answer's JSON with its `status`. */
  async function post(body, headers) {
    const answer = await fetch(link, { method: 'POST', body: JSON.stringify(body), headers });
    return { status: answer.status, ...(await answer.json()) };
  }

  const form = {
    action: 'sign',
    fingerprint: html.match(/name="fingerprint" value="(\w+)"/)?.[1],
    decision: 'approved',
    signerName: 'Dana Reyes',
    strokes: STROKES,
  };
  return {
    status: response.status,
    html,
    post,
    sign: (changes) => post({ ...form, ...changes }),
    file: (id) => fetch(`${link}&file=${id}`),
  };
}
