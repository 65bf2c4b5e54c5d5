import {
  createOptionalTextRule,
  createTextRule,
  emailRule,
  newPasswordRule,
} from './rules';

function getMessages(rule, text) {
  return rule.safeParse(text).error?.issues.map(issue => issue.message) ?? [];
}

test.each([
  ['   ', ['Fill this in.']],
  ['a', ['Use at least 2 characters.']],
  ['abcd', ['Use 3 characters or fewer.']],
  ['🏁🏁🏁', []],
])('checks the length of %j in code points', (text, expectedMessages) => {
  const rule = createTextRule({minLength: 2, maxLength: 3});

  expect(getMessages(rule, text)).toEqual(expectedMessages);
});

test('turns a blank optional text into null', () => {
  expect(createOptionalTextRule({maxLength: 5}).parse('  ')).toBeNull();
});

test('keeps the spaces around a password', () => {
  expect(newPasswordRule.parse(' long enough ')).toBe(' long enough ');
});

test('trims an email', () => {
  expect(emailRule.parse(' rider@example.com ')).toBe('rider@example.com');
});

test('rejects an email without a domain', () => {
  expect(getMessages(emailRule, 'rider')).toEqual([
    'Enter an email like name@example.com.',
  ]);
});
