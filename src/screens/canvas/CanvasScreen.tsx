import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { useStore } from 'zustand';
import { Screen, Skeleton, type IconAction } from '../../components';
import type { CanvasEditor } from '../../domain/canvas/editor';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import type { StackScreenProps } from '../../navigation';
import { useIsHydrated, useIsRecordLoaded, useRecord } from '../../store';
import { createStyleHook } from '../../theme';
import { MissingDocument } from '../documents/MissingDocument';
import { CanvasPage } from './CanvasPage';
import { CanvasToolbar } from './CanvasToolbar';
import { useCanvasEditor } from './useCanvasEditor';

function useHistoryActions({ history }: CanvasEditor): IconAction[] {
  const { t } = useTranslation(['canvas', 'common']);
  const canUndo = useStore(history.store, state => state.undoStack.length > 0);
  const canRedo = useStore(history.store, state => state.redoStack.length > 0);
  return [
    {
      icon: 'undo',
      label: t('common:undo'),
      onPress: history.undo,
      isDisabled: !canUndo,
    },
    {
      icon: 'redo',
      label: t('redo'),
      onPress: history.redo,
      isDisabled: !canRedo,
    },
  ];
}

export function CanvasScreen({ route }: StackScreenProps<'Canvas'>) {
  const styles = useStyles();
  const { t } = useTranslation('canvas');
  const [newId] = useState(() => createUuid());
  const documentId = route.params?.documentId ?? newId;
  const canvas = useRecord('documents', documentId);
  const isCanvasLoaded = useIsRecordLoaded('documents', documentId);
  const areStrokesLoaded = useIsHydrated('strokes');
  const { isSplit: isEditable } = useWindowLayout();
  const editor = useCanvasEditor(documentId);
  const historyActions = useHistoryActions(editor);
  const isUntouched = useStore(
    editor.history.store,
    ({ undoStack, redoStack }) => undoStack.length + redoStack.length === 0,
  );
  const isNew = documentId === newId && isUntouched;

  if (!isNew && isCanvasLoaded && !canvas) {
    return <MissingDocument documentId={documentId} />;
  }
  const helpText = canvas ? undefined : t('emptyHelp');

  return (
    <Screen
      title={canvas?.title ?? t('newTitle')}
      subtitle={isEditable ? helpText : t('viewOnly')}
      actions={isEditable ? historyActions : []}
      isInset
    >
      {isNew || (isCanvasLoaded && areStrokesLoaded) ? (
        <View style={styles.body}>
          <CanvasPage
            documentId={documentId}
            editor={editor}
            isEditable={isEditable}
          />
          {isEditable && (
            <View style={styles.toolbar}>
              <CanvasToolbar editor={editor} />
            </View>
          )}
        </View>
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  body: { flex: 1, padding: spacing.gutter, paddingTop: spacing.sm },
  toolbar: { position: 'absolute', alignSelf: 'center', bottom: spacing.xxxl },
}));
