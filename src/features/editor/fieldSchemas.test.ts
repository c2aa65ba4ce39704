import {optionalUrlSchema, titleSchema} from './fieldSchemas';

it.each([
  [' ab ', false],
  ['🎨🎨', false],
  ['abc', true],
  ['🎨'.repeat(120), true],
  ['a'.repeat(121), false],
])('counts the code points of title %#', (title, isValid) => {
  expect(titleSchema.safeParse(title).success).toBe(isValid);
});

it.each(['www.x.org', ' HTTPS://X.org/book?day=1 ', 'https://x.org:8443', ''])(
  'accepts the link "%s"',
  link => {
    expect(optionalUrlSchema.safeParse(link).success).toBe(true);
  },
);

it.each(['http://x.org', 'javascript:alert(document.title)', 'ann@x.org', 'ask at the desk'])(
  'refuses the link "%s"',
  link => {
    expect(optionalUrlSchema.safeParse(link).success).toBe(false);
  },
);
