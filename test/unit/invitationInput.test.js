import { codeInLink, readCode } from '../../src/features/team/invitationCode';
import { readPeople } from '../../src/features/team/people';

const emailsOf = (input) => readPeople(input).value?.map(({ email }) => email);
const listOf = (count) => Array.from({ length: count }, (_, at) => `crew${at}@example.com`).join();

describe('a pasted list of people', () => {
  test.each([
    'dana@example.com,lee@example.com',
    '  Dana@Example.COM   LEE@example.com ',
    'dana@example.com;\r\n\r\nlee@example.com;\r\n',
    'dana@example.com\tlee@example.com, DANA@example.com',
    'Dana Reyes <dana@example.com>, lee park <lee@example.com>',
    'Dana<dana@example.com> Lee < lee@example.com >',
    '"Reyes, Dana" <dana@example.com>; "lee@example.com" <lee@example.com>',
    'Reyes, Dana <dana@example.com>; Park, Lee <lee@example.com>',
    'Dana Reyes\tdana@example.com\nLee J. Park\tlee@example.com',
    'Dana (dana@example.com), mailto:lee@example.com.',
    '\u202adana@example.com\u202c\u00a0lee@example.com\u200b',
    '- dana@example.com\n• Lee: lee@example.com',
    '1. dana@example.com\n2) lee@example.com',
    'dana@example.com and lee@example.com',
  ])('%j', (input) => {
    expect(emailsOf(input)).toEqual(['dana@example.com', 'lee@example.com']);
  });

  test('keeps the names', () => {
    const input = `"Reyes, Dana" <d@example.com>, Łucja 王 <l@example.com>, Park, Lee <p@example.com>
      2. Sam: s@example.com and o'neil@example.com`;
    expect(readPeople(input).value).toEqual([
      { name: 'Reyes, Dana', email: 'd@example.com' },
      { name: 'Łucja 王', email: 'l@example.com' },
      { name: 'Park, Lee', email: 'p@example.com' },
      { name: 'Sam', email: 's@example.com' },
      { name: null, email: "o'neil@example.com" },
    ]);
  });

  test.each([
    ['dana@example, lee@example.com', 'dana@example'],
    ['dana.example.com, lee@example.com', 'dana.example.com'],
    ['dana.example.com, Lee <lee@example.com>', 'dana.example.com'],
    ['Dana.example.com Lee <lee@example.com>', 'Dana.example.com'],
    ['dana reyes@example.com', 'dana reyes@example.com'],
    ['Dana Reyes\nlee@example.com', 'Dana Reyes'],
    ['dana@example.com@lee', 'dana@example.com@lee'],
    ['Dana <dana>', '<dana>'],
  ])('names what it cannot read in %j', (input, culprit) => {
    expect(readPeople(input).error).toContain(`“${culprit}”`);
  });

  test('takes 25 people, and refuses more or none', () => {
    expect(emailsOf(listOf(25))).toHaveLength(25);
    expect(readPeople(listOf(26)).error).toMatch(/at most 25 people.*has 26/);
    expect(readPeople('<'.repeat(1_000_000)).error).toMatch(/at most 10,000 characters/);
    expect(readPeople(' , ;').error).toMatch(/Enter an e-mail address/);
  });
});

describe('an invitation code', () => {
  test.each([
    '7KQ01-X9D4T',
    ' 7kq01 x9d4t ',
    '7KQOl–X9D4T',
    '7KQoIX9D4T',
    'ridgebook://join?code=7KQ01-X9D4T',
    'Join us: https://app.example.com/join?from=mail&code=7KQ01-X9D4T\nSign in as lee@example.com.',
  ])('is read from %j', (input) => {
    expect(readCode(input)).toEqual({ value: '7KQ01-X9D4T' });
  });

  test.each(['7KQ01-X9D4', '7KQ01-X9D4TT', '123456'])('is not %j', (input) => {
    expect(readCode(input).error).toMatch(/10 letters and digits/);
  });

  test('is taken from an invitation’s link and no other', () => {
    expect(codeInLink('https://app.example.com/join?code=7kq01-x9d4t')).toBe('7KQ01-X9D4T');
    expect(codeInLink('https://app.example.com/projects?code=7KQ01-X9D4T')).toBeNull();
    expect(codeInLink(null)).toBeNull();
  });
});
