import { buildEntity } from '../../test/builders';
import { findDuplicatePairs } from './duplicateEntities';

function findPairNames(...names: string[]) {
  return findDuplicatePairs(names.map(name => buildEntity({ name }))).map(
    ({ duplicate, survivor }) => [duplicate.name, survivor.name],
  );
}

test.each([
  ['Ana', 'Ana Ruiz'],
  ['Ruiz', 'Ana Ruiz'],
  ['Ann', 'Anna'],
  ['Ann', 'Anna Berg'],
  ['Jon Smith', 'John Smith'],
  ['Kathryn', 'Catherine'],
  ['Jose', 'José Álvarez'],
])('offers to merge %s into %s', (duplicate, survivor) => {
  expect(findPairNames(survivor, duplicate)).toEqual([[duplicate, survivor]]);
});

test.each([
  ['Ana Ruiz', 'Ana Berg'],
  ['Ana Ruiz', 'Luis Ruiz'],
  ['Mark', 'Mary'],
  ['Phase 11', 'Phase 1'],
])('keeps %s and %s apart', (left, right) => {
  expect(findPairNames(left, right)).toEqual([]);
});

test('a first name that many people share is not offered', () => {
  expect(
    findPairNames('Ana', 'Ana Ruiz', 'Ana Berg', 'Ana Diaz', 'Ana Kim'),
  ).toEqual([]);
});

test('a name that is another entity’s alias is offered', () => {
  const entities = [
    buildEntity({ name: 'Bob' }),
    buildEntity({ name: 'Robert Lee', aliases: ['Bob'] }),
  ];

  expect(findDuplicatePairs(entities)).toHaveLength(1);
});

test('entities of different kinds are not offered', () => {
  const entities = [
    buildEntity({ name: 'Morgan' }),
    buildEntity({ name: 'Morgan Bank', kind: 'organization' }),
  ];

  expect(findDuplicatePairs(entities)).toEqual([]);
});

test('a pair marked as distinct stays hidden after one of them is merged', () => {
  const entities = [
    buildEntity({ name: 'Ana', distinctIds: ['former'] }),
    buildEntity({ name: 'Ana Ruiz', mergedIds: ['former'] }),
  ];

  expect(findDuplicatePairs(entities)).toEqual([]);
});
