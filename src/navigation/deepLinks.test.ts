import { parseDeepLink } from './deepLinks';

const id = '0b0f5c0e-6c1d-4a57-9d0c-3f1c6f6f7a10';

test.each([
  [
    'daymark://note/2027-01-11',
    {
      name: 'Workspace',
      params: { screen: 'Today', params: { date: '2027-01-11' } },
    },
  ],
  [
    'daymark://tasks/',
    {
      name: 'Workspace',
      params: { screen: 'Tasks', params: { action: 'showOpen' } },
    },
  ],
  [
    'daymark://new-task',
    { params: { screen: 'Tasks', params: { action: 'newTask' } } },
  ],
  [
    'daymark://record',
    { params: { screen: 'Meetings', params: { action: 'record' } } },
  ],
  ['daymark://capture', { name: 'Documents', params: { action: 'capture' } }],
  ['DAYMARK://Focus', { name: 'Focus' }],
  [
    `daymark://task/${id.toUpperCase()}`,
    { name: 'TaskDetail', params: { taskId: id } },
  ],
  [
    `daymark://meeting/${id}?from=widget`,
    { name: 'MeetingDetail', params: { meetingId: id } },
  ],
  [
    `daymark://digest/${id}`,
    { name: 'DigestDetail', params: { digestId: id } },
  ],
])('%s opens its screen', (url, payload) => {
  expect(parseDeepLink(url)).toMatchObject({ action: { payload } });
});

test('a sign-in link yields its token', () => {
  expect(parseDeepLink('daymark://sign-in?from=mail&token=a_B-9')).toEqual({
    kind: 'signIn',
    token: 'a_B-9',
  });
});

test.each([
  'https://example.com/tasks',
  'daymark://unknown',
  'daymark://note/2027-02-30',
  'daymark://task/1',
  'daymark://sign-in',
  '',
])('%j is ignored', url => {
  expect(parseDeepLink(url)).toBeNull();
});
