import { LIMITS } from '#invoicing/limits.js';
import { PLANS } from '#invoicing/plans.js';
import { t } from '../../i18n';
import { lengthProblem } from '../../shared/db/columns';
import { readEmail } from '../../shared/forms/email';

const MOST_PEOPLE = PLANS.premium.seats;

// A quoted name, an address in angle brackets, a separator, or a word.
const TOKEN = /["“][^"“”\n]*["”]|<[^<>\n]*>|[,;\n]|[^\s,;<]+|</g;
const INVISIBLE = /[\u200b\u200e\u200f\u202a-\u202e\ufeff]/g;

const unquoted = (token) => token.replace(/^["“]|["”]$/g, '');
const unwrapped = (token) => token.replace(/^["“'([]+|["”')\].]+$/g, '');

/**
 * Reads one address or a pasted list into `{ value: [{ email, name }] }`, each address once. Words
 * before an address are its name. Anything left over is an `{ error }` that quotes it, because a
 * mistyped address must never be skipped in silence.
 */
export function readPeople(input) {
  const tooLong = lengthProblem(input, LIMITS.note);
  if (tooLong) return { error: tooLong };

  const tokens = [...(input.replace(INVISIBLE, '').match(TOKEN) ?? []), '\n'];
  const unreadable = (text) => ({ error: t('team.invite.notAnAddress', { text }) });
  const people = new Map();
  let words = [];
  for (const [at, token] of tokens.entries()) {
    const bracketed = token.startsWith('<');
    const isQuotedName = /^["“]/.test(token) && tokens[at + 1].startsWith('<');
    if (/^[,;\n]$/.test(token)) {
      if (words.length) return unreadable(words.join(' '));
    } else if (bracketed || (token.includes('@') && !isQuotedName)) {
      const { value: email } = readEmail(bracketed ? token : unwrapped(token));
      if (!email) return unreadable(token);
      // Without brackets, "dana reyes@example.com" may as well be one address with a stray space.
      if (!bracketed && words.some((word) => !/^(["“]|\p{Lu}|\p{Lo})[^.]*\.?$/u.test(word))) {
        return unreadable([...words, token].join(' '));
      }
      const name = words.map(unquoted).join(' ').trim();
      const nameProblem = lengthProblem(name, LIMITS.name);
      if (nameProblem) return { error: nameProblem };
      const known = people.get(email)?.name;
      people.set(email, { email, name: known ?? (name && !name.includes('@') ? name : null) });
      words = [];
    } else {
      words.push(token);
    }
  }
  if (!people.size) return { error: t('common.field.email') };
  return people.size > MOST_PEOPLE
    ? { error: t('team.invite.tooMany', { max: MOST_PEOPLE, count: people.size }) }
    : { value: [...people.values()] };
}
