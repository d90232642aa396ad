// The demo company's accounts. They exist only in the local Supabase that `npm run dev` starts.
const login = (name) => ({ email: `${name}@ridgebook.test`, password: 'ridge-cap-2027' });

export const LOGINS = { owner: login('sam'), admin: login('priya'), worker: login('lee') };
