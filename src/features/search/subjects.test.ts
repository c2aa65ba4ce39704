import {findNamedSubjects, suggestSubjects} from './subjects';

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
  ['train', ['railways']],
  ['bus', ['transport']],
  ['tra', []],
])('resolves %j to the subjects %j', (text, expected) => {
  expect(findNamedSubjects(text)).toEqual(expected);
});
