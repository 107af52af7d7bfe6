import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Meeting } from '../../api';
import {
  RichTextEditor,
  type RichTextEditorHandle,
} from '../../components/richText/RichTextEditor';
import { useActions } from '../../store';

type Props = {
  meeting: Meeting;
  ref: Ref<RichTextEditorHandle>;
  isHidden?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function MeetingNotes({
  meeting: { id, notesHtml },
  ref,
  isHidden,
  style,
}: Props) {
  const { t } = useTranslation('meetings');
  const actions = useActions();
  return (
    <View
      aria-hidden={isHidden}
      collapsable={false}
      style={isHidden ? styles.hidden : [styles.visible, style]}
    >
      <RichTextEditor
        ref={ref}
        label={t('notes.label')}
        placeholder={t('notes.placeholder')}
        document={{
          id,
          html: notesHtml,
          onSave: change => actions.saveMeetingNotes(id, change),
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  // iOS destroys the WebView of a subtree with `display: 'none'`.
  hidden: {
    ...StyleSheet.absoluteFill,
    opacity: 0,
    pointerEvents: 'none',
    zIndex: -1,
  },
});
