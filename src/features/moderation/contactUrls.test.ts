import {buildEmailUrl, buildPhoneUrl} from './contactUrls';

it.each([
  ['01632 960123', 'tel:01632960123'],
  ['(01632) 960-123 ext. 4', 'tel:01632960123'],
  ['Office: +44 (0)1632 960123', 'tel:+441632960123'],
])('converts the phone number %s to %s', (phone, expectedUrl) => {
  expect(buildPhoneUrl(phone)).toBe(expectedUrl);
});

it('keeps an address from adding mailto parameters', () => {
  expect(buildEmailUrl('a?bcc=b@example.com')).toBe('mailto:a%3Fbcc%3Db@example.com');
});
