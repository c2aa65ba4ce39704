import {findNamedSubject, suggestSubjects} from './subjects';

it.each([
  ['railway', ['railways']],
  [' Trains', ['railways']],
  ['art', ['art']],
  ['ar', []],
  ['railway museum', []],
])('suggests for %j the subjects %j', (text, expected) => {
  expect(suggestSubjects(text)).toEqual(expected);
});

it.each([
  ['train', 'railways'],
  ['bus', 'transport'],
  ['tra', undefined],
])('resolves %j to the subject %j', (text, expected) => {
  expect(findNamedSubject(text)).toBe(expected);
});
