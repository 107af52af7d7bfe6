import { CommonActions, type NavigationAction } from '@react-navigation/native';
import { validate as isUuid } from 'uuid';
import { isCalendarDate } from '../domain/calendarDate';
import type { StackName, StackParamList, TabName, TabParamList } from './types';

export type DeepLink =
  | { kind: 'signIn'; token: string }
  | { kind: 'screen'; action: NavigationAction };

const LINK_PATTERN =
  /^daymark:\/\/([a-z-]+)(?:\/([^/?#]*))?\/?(?:\?([^#]*))?(?:#.*)?$/i;
const TOKEN_PATTERN = /(?:^|&)token=([\w-]+)(?:&|$)/;

function createTabLink<Name extends TabName>(
  screen: Name,
  params?: TabParamList[Name],
): DeepLink {
  return {
    kind: 'screen',
    action: CommonActions.navigate(
      'Workspace',
      { screen, params },
      { pop: true },
    ),
  };
}

function createStackLink<Name extends StackName>(
  name: Name,
  params?: StackParamList[Name],
): DeepLink {
  return {
    kind: 'screen',
    action: CommonActions.navigate(name, params, { pop: true }),
  };
}

/** Returns null when `url` is not a link that the app defines. */
export function parseDeepLink(url: string): DeepLink | null {
  const [, host = '', argument = '', query = ''] = LINK_PATTERN.exec(url) ?? [];
  const id = isUuid(argument) ? argument.toLowerCase() : null;
  switch (host.toLowerCase()) {
    case 'sign-in': {
      const token = TOKEN_PATTERN.exec(query)?.[1];
      return token ? { kind: 'signIn', token } : null;
    }
    case 'note':
      return isCalendarDate(argument)
        ? createTabLink('Today', { date: argument })
        : null;
    case 'tasks':
      return createTabLink('Tasks', { action: 'showOpen' });
    case 'new-task':
      return createTabLink('Tasks', { action: 'newTask' });
    case 'record':
      return createTabLink('Meetings', { action: 'record' });
    case 'capture':
      return createStackLink('Documents', { action: 'capture' });
    case 'focus':
      return createStackLink('Focus');
    case 'task':
      return id ? createStackLink('TaskDetail', { taskId: id }) : null;
    case 'meeting':
      return id ? createStackLink('MeetingDetail', { meetingId: id }) : null;
    case 'digest':
      return id ? createStackLink('DigestDetail', { digestId: id }) : null;
    case 'document':
      return id ? createStackLink('DocumentDetail', { documentId: id }) : null;
    default:
      return null;
  }
}
