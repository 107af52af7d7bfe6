import { useIsFocused } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBackButton } from '../hooks/useBackButton';
import type { Selection } from '../hooks/useSelection';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { createStyleHook } from '../theme';
import {
  ScreenFrameContext,
  useScreenFrame,
  type ScreenFrame,
} from './ScreenFrame';

type Props<Id extends string> = {
  selection: Selection<Id>;
  /** The list's Screen. */
  children: ReactNode;
  renderDetail: (id: Id) => ReactNode;
  /** Fills the detail pane while nothing is selected. Without it, as for an empty list, the list takes the whole width. */
  placeholder?: ReactNode;
};

/**
 * A list beside its detail. When the window narrows, an open detail covers the
 * list without remounting, so it keeps its unsent text.
 */
export function SplitView<Id extends string>({
  selection: { selectedId, clear },
  children,
  renderDetail,
  placeholder,
}: Props<Id>) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isSplit, hasSidebar } = useWindowLayout();
  const { floatingControlsHeight } = useScreenFrame();
  const hasDetailPane = isSplit && (selectedId !== null || !!placeholder);
  const isListCovered = !isSplit && selectedId !== null;
  useBackButton(useIsFocused() && isListCovered, clear);
  const detailFrame = useMemo<ScreenFrame>(
    () => ({
      leadingAction:
        selectedId === null
          ? null
          : {
              icon: isSplit ? 'close' : 'arrow-left',
              label: t(isSplit ? 'close' : 'back'),
              onPress: clear,
            },
      close: clear,
      // Beside a sidebar, the only floating control is over the list.
      floatingControlsHeight: hasSidebar ? 0 : floatingControlsHeight,
    }),
    [clear, floatingControlsHeight, hasSidebar, isSplit, selectedId, t],
  );

  return (
    <View style={styles.container}>
      <View
        collapsable={false}
        aria-hidden={isListCovered}
        style={hasDetailPane ? styles.listPane : styles.fill}
      >
        {children}
      </View>
      {(hasDetailPane || isListCovered) && (
        <View
          key={selectedId}
          style={isSplit ? styles.fill : StyleSheet.absoluteFill}
        >
          <ScreenFrameContext value={detailFrame}>
            {selectedId === null ? placeholder : renderDetail(selectedId)}
          </ScreenFrameContext>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, sizes }) => ({
  container: { flex: 1, flexDirection: 'row', backgroundColor: colors.canvas },
  fill: { flex: 1, zIndex: 0 },
  listPane: {
    width: sizes.listPaneWidth,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderRightColor: colors.hairline,
  },
}));
