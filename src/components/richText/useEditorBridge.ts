import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFontScale } from '../../hooks/useFontScale';
import { usePlatform, type WebViewHandle } from '../../platform';
import { useTheme } from '../../theme';
import type { Annotations } from './bridgeProtocol';
import { EditorBridge } from './EditorBridge';
import type { RichTextDocument } from './EditSession';

type Options = {
  document: RichTextDocument | null;
  annotations: Annotations;
  label: string;
  placeholder: string;
};

/** Creates the bridge, feeds it the document and the appearance, and saves on leaving the app or unmounting. */
export function useEditorBridge({
  document,
  annotations,
  label,
  placeholder,
}: Options) {
  const { t } = useTranslation('note');
  const { scheme } = useTheme();
  const fontScale = useFontScale();
  const { lifecycle } = usePlatform();
  const webViewRef = useRef<WebViewHandle>(null);
  const [bridge] = useState(
    () => new EditorBridge(data => webViewRef.current?.postMessage(data)),
  );

  // A layout effect, so that no save can run between a render and its stored HTML.
  useLayoutEffect(
    () => bridge.setContent(document, annotations),
    [annotations, bridge, document],
  );

  useLayoutEffect(() => {
    bridge.setConfiguration({
      scheme,
      fontScale,
      labels: {
        editor: label,
        placeholder,
        checkbox: t('checkbox'),
        reminderSet: t('reminder.set', { time: '{time}' }),
        reminderPast: t('reminder.past'),
        reminderMissingTime: t('reminder.missingTime'),
        reminderInvalidTime: t('reminder.invalidTime'),
      },
    });
  }, [bridge, fontScale, label, placeholder, scheme, t]);

  useEffect(() => {
    const unsubscribe = lifecycle.subscribe(() => bridge.save());
    return () => {
      unsubscribe();
      bridge.save();
    };
  }, [bridge, lifecycle]);

  return { bridge, webViewRef };
}
