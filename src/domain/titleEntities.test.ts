import { buildEntity } from '../../test/builders';
import { createNameIndex, findTitleEntities } from './titleEntities';

const nameIndex = createNameIndex([
  buildEntity({ id: 'farid', kind: 'person', name: 'Farid Haddad' }),
  buildEntity({ id: 'mark', kind: 'person', name: 'Mark', aliases: ['Bill'] }),
  buildEntity({ id: 'ruiz', kind: 'person', name: 'Ana Ruiz' }),
  buildEntity({ id: 'berg', kind: 'person', name: 'Ana Berg' }),
  buildEntity({ id: 'lantern', kind: 'project', name: 'Lantern' }),
  buildEntity({ id: 'bank', kind: 'organization', name: 'Farid Bank' }),
]);

test.each([
  ['Call Farid about Lantern friday', ['farid'], 'lantern'],
  ['ana ruíz needs Bill’s notes', ['ruiz', 'mark'], null],
  ['Call Ana', [], null],
  ['Mark the papers and pay the bill', [], null],
  ['Visit Farid Bank', [], null],
  ['Buy Lanterns', [], null],
  ['', [], null],
])(
  '%j names the people %j and the project %j',
  (title, personIds, projectId) => {
    expect(findTitleEntities(title, nameIndex)).toEqual({
      personIds,
      projectId,
    });
  },
);
