import { LIMITS } from '#invoicing/limits.js';
import { PLANS } from '#invoicing/plans.js';
import { t } from '../../i18n';
import { lengthProblem } from '../../shared/db/columns';
import { readEmail } from '../../shared/forms/email';

const MOST_PEOPLE = PLANS.premium.seats;

// A quoted name, an address in angle brackets, a separator, or a word.
const TOKEN = /["“][^"“”\n]*["”](?=\s*<)|<[^<>\n]*>|[,;\n]|[^\s,;<]+/g;
// Phones wrap what is copied from a contact in these.
const INVISIBLE = /[\u200b\u200e\u200f\u202a-\u202e\ufeff]/g;
const FILLER = /^([-–—•*&]|\d+[.)]|and)$/;
const QUOTED = /^["“](.*)["”]$/;
const LOST_ITS_AT = /^[^"“].*\.\w{2}/;

const bare = (word) => word.replace(/^["“'([]+|["”')\].]+$/g, '');
const unreadable = (text) => ({ error: t('team.invite.notAnAddress', { text }) });

const nameFrom = (words) =>
  words
    .join(' ')
    .replace(/^[, ]+|[,: ]+$| (?=,)/g, '')
    .replace(QUOTED, '$1');

/** One address with the `words` before it, as `{ email, name }` or `{ error }`. */
function readPerson(words, address) {
  const bracketed = address.startsWith('<');
  const { value: email } = readEmail(bracketed ? address : bare(address));
  const name = nameFrom(words);
  if (!email) return unreadable(address);
  // Without brackets, "dana reyes@example.com" may as well be one address with a stray space.
  if (!bracketed && /^[a-z\d]/.test(name)) return unreadable(`${name} ${address}`);
  if (!bracketed && words[words.length - 1] === ',' && name) return unreadable(name);
  const error = lengthProblem(name, LIMITS.name);
  return error ? { error } : { email, name: name && !name.includes('@') ? name : null };
}

/**
 * Reads one address or a pasted list into `{ value: [{ email, name }] }`, each address once. Words
 * before an address are its name. Anything left over is an `{ error }` that quotes it, because a
 * mistyped address must never be skipped in silence.
 */
export function readPeople(input) {
  const tooLong = lengthProblem(input, LIMITS.note);
  if (tooLong) return { error: tooLong };

  const tokens = `${input.replace(INVISIBLE, '')}\n`.match(TOKEN);
  const people = new Map();
  const words = [];
  for (const [at, token] of tokens.entries()) {
    const isQuotedName = QUOTED.test(token) && tokens[at + 1].startsWith('<');
    if (token === ';' || token === '\n') {
      const unclaimed = nameFrom(words.splice(0));
      if (unclaimed) return unreadable(unclaimed);
    } else if (/^<|@/.test(token) && !isQuotedName) {
      const person = readPerson(words.splice(0), token);
      if (person.error) return person;
      if (!people.get(person.email)?.name) people.set(person.email, person);
    } else if (LOST_ITS_AT.test(token)) {
      return unreadable(token);
    } else if (!FILLER.test(token)) {
      words.push(token);
    }
  }
  if (!people.size) return { error: t('common.field.email') };
  return people.size > MOST_PEOPLE
    ? { error: t('team.invite.tooMany', { max: MOST_PEOPLE, count: people.size }) }
    : { value: [...people.values()] };
}
