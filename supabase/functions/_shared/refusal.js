/** A failure whose message is written for the user. It has the shape of the database's refusals. */
export class Refusal extends Error {
  constructor(status, message, hint = null) {
    super(message);
    Object.assign(this, { status, code: `PT${status}`, hint });
  }
}

export const signedOut = () => new Refusal(401, 'Sign in to continue.', 'signedOut');

export const malformed = () =>
  new Refusal(400, 'The server could not read this request.', 'malformed');
