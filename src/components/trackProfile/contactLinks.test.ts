import {getContactLinks} from './contactLinks';

test.each([
  ['+34 555 010 100', 'tel:+34555010100'],
  ['(030) 12/34-56.7', 'tel:0301234567'],
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
])('dials %s as %s', (phone, expectedUrl) => {
  const [link] = getContactLinks({phone});

  expect(link).toEqual({kind: 'phone', text: phone, url: expectedUrl});
});

test('stops an email address from adding mail headers', () => {
  const [link] = getContactLinks({email: 'a?bcc=b&c@example.com'});

  expect(link.url).toBe('mailto:a%3Fbcc%3Db%26c@example.com');
});

test.each([
  ['https://www.example.com/', 'example.com'],
  ['http://example.com/track/?source=berm#hours', 'example.com'],
])('shows %s as %s and opens it unchanged', (website, expectedText) => {
  const [link] = getContactLinks({website});

  expect(link).toEqual({kind: 'website', text: expectedText, url: website});
});

test('omits missing details', () => {
  expect(getContactLinks({phone: null, email: undefined})).toEqual([]);
});
