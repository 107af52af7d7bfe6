import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Task } from '../api/schema.gen';
import type { IconName } from '../components';
import type { StackName, StackParamList } from './types';

/** The evidence fields that a task and a mention share. */
export type Source = Pick<
  Task,
  'sourceType' | 'sourceId' | 'sourceDate' | 'sourceBlockId' | 'sourceOffsetMs'
>;

export const sourceIcons = {
  note: 'notebook-outline',
  meeting: 'microphone-outline',
  document: 'file-document-outline',
  manual: 'pencil-outline',
} as const satisfies Record<Source['sourceType'], IconName>;

/** Returns a function that pushes a screen, even above another screen of the same name. */
export function usePushScreen() {
  const navigation = useNavigation();
  return useCallback(
    <Name extends StackName>(name: Name, params: StackParamList[Name]) =>
      navigation.dispatch(StackActions.push(name, params)),
    [navigation],
  );
}

/** Returns a function that opens a note at its block, a meeting at its moment, or a document. */
export function useOpenSource(): (source: Source) => void {
  const pushScreen = usePushScreen();
  return useCallback(
    ({ sourceType, sourceId, sourceDate, sourceBlockId, sourceOffsetMs }) => {
      const blockId = sourceBlockId ?? undefined;
      if (sourceType === 'note' && sourceDate) {
        pushScreen('Note', { date: sourceDate, blockId });
      } else if (sourceType === 'meeting' && sourceId) {
        pushScreen('MeetingDetail', {
          meetingId: sourceId,
          offsetMs: sourceOffsetMs ?? undefined,
          blockId,
        });
      } else if (sourceType === 'document' && sourceId) {
        pushScreen('DocumentDetail', { documentId: sourceId });
      }
    },
    [pushScreen],
  );
}
