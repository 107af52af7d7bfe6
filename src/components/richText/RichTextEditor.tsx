import { useFocusEffect } from '@react-navigation/native';
import {
  useCallback,
  useImperativeHandle,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import type { CalendarDate } from '../../domain/calendarDate';
import { isAllowedLink } from '../../domain/linkAddress';
import { MAX_NOTE_HTML_LENGTH } from '../../domain/noteHtml';
import { useIsLargeText } from '../../hooks/useFontScale';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { usePlatform } from '../../platform';
import { createStyleHook, spacing as spacingTokens } from '../../theme';
import { Banner } from '../Banner';
import { EdgeFade } from '../EdgeFade';
import { editorPageHtml } from './editorPage.gen';
import { EditorToolbar } from './EditorToolbar';
import type { RichTextDocument } from './EditSession';
import { LinkSheet } from './LinkSheet';
import { SuggestionBar } from './SuggestionBar';
import { useAnnotations } from './useAnnotations';
import { useEditorBridge } from './useEditorBridge';
import { useEntitySuggestions } from './useEntitySuggestions';
import { usePageRequests } from './usePageRequests';

export interface RichTextEditorHandle {
  focus(): void;
  /** Saves at once and closes the keyboard. */
  finishEditing(): void;
  /** Scrolls to the block and highlights it, once the document has loaded. */
  revealBlock(blockId: string): void;
  /** Epoch milliseconds of the latest input; 0 before any. */
  getLastInputAt(): number;
}

type Props = {
  ref?: Ref<RichTextEditorHandle>;
  /** Null while it is read from storage. Its id is the `sourceId` of the mentions to underline. */
  document: RichTextDocument | null;
  label: string;
  placeholder: string;
  /** The day on which ⏰ lines ring. Without it they are plain text. */
  reminderDate?: CalendarDate;
  /** Shown above the text, except during editing when it would leave no room for it. */
  header?: ReactNode;
  /** Shown below the text, except while the toolbar is. */
  footer?: ReactNode;
};

/** Fills its parent. Keep it mounted and change `document`: starting the page is the slow part. */
export function RichTextEditor({
  ref,
  document,
  label,
  placeholder,
  reminderDate,
  header,
  footer,
}: Props) {
  const styles = useStyles();
  const { t } = useTranslation(['note', 'common']);
  const { isShort } = useWindowLayout();
  const isLargeText = useIsLargeText();
  const { WebViewHost } = usePlatform();
  const { listSuggestions, acceptSuggestion, insertedEntityIds } =
    useEntitySuggestions();
  const annotations = useAnnotations({
    document,
    insertedEntityIds,
    reminderDate,
  });
  const { bridge, webViewRef } = useEditorBridge({
    document,
    annotations,
    label,
    placeholder,
  });
  const isFocused = useStore(bridge.status, status => status.isFocused);
  const href = useStore(bridge.status, status => status.href);
  const [isLinkSheetOpen, setIsLinkSheetOpen] = useState(false);
  const [fullDocumentId, setFullDocumentId] = useState<string>();
  const handleRequest = usePageRequests({
    onSizeLimitReached: () => setFullDocumentId(document?.id),
    onSuggestionSelected: acceptSuggestion,
  });

  const finishEditing = useCallback(() => {
    bridge.save();
    bridge.send({ type: 'command', command: 'blur' });
  }, [bridge]);
  useFocusEffect(useCallback(() => finishEditing, [finishEditing]));

  useImperativeHandle(ref, () => ({
    focus() {
      webViewRef.current?.requestFocus();
      bridge.send({ type: 'command', command: 'focus' });
    },
    finishEditing,
    revealBlock: blockId => bridge.send({ type: 'reveal', blockId }),
    getLastInputAt: () => bridge.lastInputAt,
  }));

  const handleMessage = (data: string) => {
    const request = bridge.handleMessage(data);
    if (request) {
      handleRequest(request);
    }
  };

  const submitLink = (newHref: string | null) => {
    setIsLinkSheetOpen(false);
    webViewRef.current?.requestFocus();
    bridge.send({ type: 'setLink', href: newHref });
  };

  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      style={styles.fill}
    >
      {!(isFocused && (isShort || isLargeText)) && header}
      <View style={styles.fill}>
        <WebViewHost
          ref={webViewRef}
          html={editorPageHtml}
          accessibilityLabel={label}
          onMessage={handleMessage}
          onProcessTerminated={() => bridge.handlePageLoss()}
          onExternalLink={url =>
            isAllowedLink(url) && handleRequest({ type: 'openLink', href: url })
          }
        />
        {!document && (
          <View aria-busy style={[StyleSheet.absoluteFill, styles.cover]} />
        )}
        <EdgeFade edge="top" height={spacingTokens.md} solidHeight={0} />
        <EdgeFade edge="bottom" height={spacingTokens.xl} solidHeight={0} />
        {isFocused && (
          <SuggestionBar
            bridge={bridge}
            listSuggestions={listSuggestions}
            onRequest={handleRequest}
          />
        )}
      </View>
      {document && document.id === fullDocumentId && (
        <Banner
          tone="danger"
          message={t('sizeLimit', { limit: MAX_NOTE_HTML_LENGTH })}
          action={{
            label: t('common:dismiss'),
            onPress: () => setFullDocumentId(undefined),
          }}
          style={styles.banner}
        />
      )}
      {isFocused ? (
        <View style={styles.toolbar}>
          <EditorToolbar
            bridge={bridge}
            hasReminders={reminderDate !== undefined}
            onEditLink={() => setIsLinkSheetOpen(true)}
          />
        </View>
      ) : (
        footer
      )}
      <LinkSheet
        isOpen={isLinkSheetOpen}
        href={href}
        onSubmit={submitLink}
        onClose={() => setIsLinkSheetOpen(false)}
      />
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({ colors, spacing }) => ({
  fill: { flex: 1 },
  cover: { backgroundColor: colors.canvas },
  banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
  toolbar: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
}));
