import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { createStyleHook, sizes as sizeTokens } from '../../theme';
import { FadingScrollRow } from '../FadingScrollRow';
import type { IconName } from '../Icon';
import { IconButton } from '../IconButton';
import type { EditorCommand, EditorStatus } from './bridgeProtocol';
import type { EditorBridge } from './EditorBridge';

type Tool = Exclude<EditorCommand, 'focus' | 'blur' | 'undo'> | 'link';

const ICONS: Record<Tool, IconName> = {
  mention: 'at',
  taskList: 'checkbox-marked-circle-outline',
  reminder: 'alarm',
  heading: 'format-header-pound',
  bulletList: 'format-list-bulleted',
  orderedList: 'format-list-numbered',
  indent: 'format-indent-increase',
  outdent: 'format-indent-decrease',
  bold: 'format-bold',
  italic: 'format-italic',
  strike: 'format-strikethrough-variant',
  link: 'link-variant',
  table: 'table',
  addRow: 'table-row-plus-after',
  addColumn: 'table-column-plus-after',
  deleteRow: 'table-row-remove',
  deleteColumn: 'table-column-remove',
  deleteTable: 'table-remove',
  redo: 'redo',
};

const TEXT_TOOLS: Tool[] = ['bold', 'italic', 'strike', 'link'];
const LIST_TYPES: EditorCommand[] = ['bulletList', 'orderedList', 'taskList'];

function listTools(
  activeCommands: EditorCommand[],
  hasReminders: boolean,
): Tool[] {
  if (activeCommands.includes('table')) {
    return [
      'addRow',
      'addColumn',
      'deleteRow',
      'deleteColumn',
      'deleteTable',
      'mention',
      ...TEXT_TOOLS,
      'redo',
    ];
  }
  const isInList = LIST_TYPES.some(type => activeCommands.includes(type));
  return [
    'mention',
    'taskList',
    ...(hasReminders ? (['reminder'] as const) : []),
    'bulletList',
    'orderedList',
    ...(isInList ? (['outdent', 'indent'] as const) : (['heading'] as const)),
    ...TEXT_TOOLS,
    'table',
    'redo',
  ];
}

function listActiveTools({ activeCommands, href }: EditorStatus) {
  return href ? [...activeCommands, 'link'] : activeCommands;
}

/** How much of the last visible tool is shown, so that its icon fades out at the edge. */
const LAST_TOOL_FRACTION = 0.8;

/** Widens the tools so that a row of `rowWidth` ends inside one, which shows that it scrolls. */
function getToolWidth(rowWidth: number, toolCount: number): number {
  const { touchTarget } = sizeTokens;
  const wholeCount = Math.floor(rowWidth / touchTarget - LAST_TOOL_FRACTION);
  return wholeCount < 1 || wholeCount + 1 >= toolCount
    ? touchTarget
    : rowWidth / (wholeCount + LAST_TOOL_FRACTION);
}

type Props = {
  bridge: EditorBridge;
  hasReminders: boolean;
  onEditLink: () => void;
};

export function EditorToolbar({ bridge, hasReminders, onEditLink }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('note');
  const tools = useStore(
    bridge.status,
    useShallow(status => listTools(status.activeCommands, hasReminders)),
  );
  const activeTools = useStore(bridge.status, useShallow(listActiveTools));
  const canUndo = useStore(bridge.status, status => status.canUndo);
  const canRedo = useStore(bridge.status, status => status.canRedo);
  const [rowWidth, setRowWidth] = useState(0);
  const toolWidth = getToolWidth(rowWidth, tools.length);
  const runCommand = (command: EditorCommand) =>
    bridge.send({ type: 'command', command });

  return (
    <View role="toolbar" aria-label={t('toolbar.label')} style={styles.toolbar}>
      <View
        style={styles.tools}
        onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}
      >
        <FadingScrollRow
          // A new set of tools starts at its first one.
          key={tools[0]}
          background="surface"
        >
          {tools.map(tool => (
            <View key={tool} style={[styles.tool, { width: toolWidth }]}>
              <IconButton
                icon={ICONS[tool]}
                label={t(`toolbar.${tool}`)}
                isSelected={activeTools.includes(tool)}
                isDisabled={tool === 'redo' && !canRedo}
                onPress={tool === 'link' ? onEditLink : () => runCommand(tool)}
              />
            </View>
          ))}
        </FadingScrollRow>
      </View>
      <View style={styles.divider} />
      <IconButton
        icon="undo"
        label={t('toolbar.undo')}
        isDisabled={!canUndo}
        onPress={() => runCommand('undo')}
      />
      <IconButton
        icon="keyboard-close-outline"
        label={t('toolbar.blur')}
        onPress={() => runCommand('blur')}
      />
    </View>
  );
}

const useStyles = createStyleHook(
  ({ colors, radii, shadows, sizes, spacing }) => ({
    toolbar: {
      flexDirection: 'row',
      alignItems: 'center',
      alignSelf: 'center',
      width: '100%',
      maxWidth: sizes.readingWidth,
      padding: spacing.xxs,
      borderRadius: radii.full,
      backgroundColor: colors.surface,
      boxShadow: shadows.menu,
    },
    tools: {
      flex: 1,
      overflow: 'hidden',
      borderTopLeftRadius: radii.full,
      borderBottomLeftRadius: radii.full,
    },
    tool: { alignItems: 'center' },
    divider: {
      width: sizes.border,
      height: spacing.xxl,
      marginLeft: spacing.xs,
      marginRight: spacing.xxs,
      backgroundColor: colors.border,
    },
  }),
);
