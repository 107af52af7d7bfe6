import { normalizeSignInCode, parseEmail } from './signInInput';

test.each([
  ' Ana@Example.com\u00a0',
  'Ana Ruiz <ana@example.com>',
  'mailto:ana@example.com',
  'ana@example.com.',
])('reads the address in %j', input => {
  expect(parseEmail(input)).toBe('ana@example.com');
});

test.each([
  '',
  'ana',
  'ana@example',
  'ana ruiz@example.com',
  'ana@example,com',
  'a@example.com, b@example.com',
])('finds no address in %j', input => {
  expect(parseEmail(input)).toBeNull();
});

test.each(['123 456', '123-456\n', '１２３４５６', 'Code: 123456'])(
  'reads the code in %j',
  input => {
    expect(normalizeSignInCode(input)).toBe('123456');
  },
);
