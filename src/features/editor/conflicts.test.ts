import fc from 'fast-check';

import {listRemoteChanges, mergeRevisions} from './conflicts';

const GROUPS = [
  {label: 'Name', fieldNames: ['name']},
  {label: 'Pin', fieldNames: ['lat', 'lng']},
];

it('never combines a latitude with the other side’s longitude', () => {
  const base = {name: 'Mill', lat: 1, lng: 1};
  const revisions = {base, local: {...base, lat: 2}, remote: {...base, lng: 3}};

  expect(mergeRevisions(GROUPS, revisions, ['Pin'])).toEqual({name: 'Mill', lat: 1, lng: 3});
});

it('loses an edit exactly when it offers the user a choice', () => {
  const arbitraryValues = fc.record({name: fc.constantFrom('', 'Mill', 'Forge')});
  fc.assert(
    fc.property(arbitraryValues, arbitraryValues, arbitraryValues, (base, local, remote) => {
      const merged = mergeRevisions(GROUPS, {base, local, remote}, []);
      const changes = listRemoteChanges(GROUPS, {base, local, remote});

      const isEditLost = [local, remote].some(
        ({name}) => name !== base.name && name !== merged.name,
      );
      expect(changes.some(change => change.localText !== null)).toBe(isEditLost);
    }),
    {seed: 1},
  );
});
