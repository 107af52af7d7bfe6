import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LimitKind } from '../api/schema.gen';
import type { CalendarDate } from '../domain/calendarDate';

/** `blockId` is the block to scroll to and highlight. */
export type NoteParams = { date: CalendarDate; blockId?: string };

export type TabParamList = {
  Today: NoteParams | undefined;
  Tasks: { action?: 'newTask' | 'showOpen' } | undefined;
  Meetings: { action?: 'record' } | undefined;
  Atlas: undefined;
};

export type StackParamList = {
  Workspace: NavigatorScreenParams<TabParamList> | undefined;
  /** A daily note above the screen that links to it, so that Back returns there. */
  Note: NoteParams;
  TaskDetail: { taskId: string };
  Entity: { entityId: string };
  Search: undefined;
  MeetingDetail: { meetingId: string; offsetMs?: number; blockId?: string };
  Recorder: undefined;
  Calendar: { date?: CalendarDate } | undefined;
  Focus: undefined;
  Digests: undefined;
  DigestDetail: { digestId: string };
  Documents: { action?: 'capture' } | undefined;
  DocumentDetail: { documentId: string };
  Canvas: { documentId?: string } | undefined;
  Settings: undefined;
  AccountSettings: undefined;
  Devices: undefined;
  NotificationSettings: undefined;
  AppearanceSettings: undefined;
  DataSettings: undefined;
  Paywall: { limit?: LimitKind } | undefined;
};

export type TabName = keyof TabParamList;
export type StackName = keyof StackParamList;

export type StackScreenProps<Name extends StackName> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
