import {
  credentialsSchema,
  newPasswordSchema,
  resetKeywordSchema,
} from './accountInputs';

const {email, password} = credentialsSchema.shape;
const {code} = newPasswordSchema.shape;

test('an email is trimmed and lowercased', () => {
  expect(email.parse(' Name@Example.com ')).toBe('name@example.com');
});

test.each(['o’neil+tag@mail.example.org', 'name@münchen.example'])(
  'the email %j is accepted',
  text => {
    expect(email.safeParse(text).success).toBe(true);
  },
);

test.each(['', 'name', 'name@example', 'name@example..com', 'a b@example.com'])(
  'the email %j is rejected',
  text => {
    expect(email.safeParse(text).success).toBe(false);
  },
);

test('a password keeps its spaces', () => {
  expect(password.parse(' eight ch ')).toBe(' eight ch ');
});

test.each([
  ['7 letters', 'a'.repeat(7), false],
  ['8 letters', 'a'.repeat(8), true],
  ['4 emoji', '🐦'.repeat(4), false],
  ['72 bytes', 'ب'.repeat(36), true],
  ['73 bytes', `a${'ب'.repeat(36)}`, false],
])('the password length rule decides on %s', (_name, text, isValid) => {
  expect(password.safeParse(text).success).toBe(isValid);
});

test.each([' 1234 5678\n', '١٢٣٤٥٦٧٨'])('the code %j is normalized', text => {
  expect(code.parse(text)).toBe('12345678');
});

test('a code of 7 digits is rejected', () => {
  expect(code.safeParse('1234567').success).toBe(false);
});

test('the reset keyword may have the space that a keyboard appends', () => {
  expect(resetKeywordSchema.safeParse({keyword: 'RESET '}).success).toBe(true);
});
