import {getPreviewLink, messageSchema} from './messageSchema';

it.each([
  [0, false],
  [280, true],
  [281, false],
])('counts %i emoji as code points: valid is %s', (emojiCount, isValid) => {
  const text = ` ${'🎨'.repeat(emojiCount)} `;

  expect(messageSchema.safeParse({text, link: ''}).success).toBe(isValid);
});

it.each([
  ['  ', null],
  [' www.example.org/late ', 'https://www.example.org/late'],
  ['http://example.org', null],
  ['https://', null],
  ['example.org:99999', null],
  ['late opening', null],
])('previews the link "%s" as %s', (link, expected) => {
  expect(getPreviewLink(link)).toBe(expected);
});
