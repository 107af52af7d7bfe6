import { buildEntity } from '../../test/builders';
import {
  filterEntities,
  listMergeTargets,
  sortEntitiesByName,
} from './entityList';

const entities = [
  buildEntity({ name: 'Zoë Park' }),
  buildEntity({ name: 'Émile Roux', aliases: ['Milo'] }),
  buildEntity({ name: 'ana ruiz' }),
];

test('sorting ignores case and accents', () => {
  expect(sortEntitiesByName(entities).map(entity => entity.name)).toEqual([
    'ana ruiz',
    'Émile Roux',
    'Zoë Park',
  ]);
});

test.each([
  ['ZOE', 'Zoë Park'],
  ['milo', 'Émile Roux'],
  [' ruiz  an', 'ana ruiz'],
])('the query %j finds %s', (query, expectedName) => {
  expect(filterEntities(entities, query).map(entity => entity.name)).toEqual([
    expectedName,
  ]);
});

test('merge targets start with the same kind and a similar name', () => {
  const duplicate = buildEntity({ kind: 'person', name: 'Tomek' });
  const candidates = [
    duplicate,
    buildEntity({ kind: 'organization', name: 'Tomek Ltd' }),
    buildEntity({ kind: 'person', name: 'Ana' }),
    buildEntity({ kind: 'person', name: 'Dr Tomasz Nowak' }),
  ];

  expect(
    listMergeTargets(candidates, duplicate).map(({ name }) => name),
  ).toEqual(['Dr Tomasz Nowak', 'Ana', 'Tomek Ltd']);
});
