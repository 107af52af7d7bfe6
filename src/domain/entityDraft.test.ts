import { buildEntity } from '../../test/builders';
import { addAliases, getEntityChanges } from './entityDraft';

const entity = buildEntity({ name: 'Ana Ruiz', aliases: ['Ana'] });

test('blank and repeated aliases are dropped', () => {
  expect(
    addAliases('Ana Ruiz', ['Ana'], [' ', 'ANA', 'ana ruiz', ' Annie ']),
  ).toEqual(['Ana', 'Annie']);
});

test('only the changed field is sent', () => {
  expect(getEntityChanges(entity, { ...entity, kind: 'project' })).toEqual({
    kind: 'project',
  });
});

test('a change of case adds no alias', () => {
  expect(getEntityChanges(entity, { ...entity, name: 'ANA RUIZ' })).toEqual({
    name: 'ANA RUIZ',
  });
});

test('changed aliases are sent with those that the edit started from', () => {
  expect(getEntityChanges(entity, { ...entity, aliases: ['Annie'] })).toEqual({
    aliases: ['Annie'],
    baseAliases: ['Ana'],
  });
});
