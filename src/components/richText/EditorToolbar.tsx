import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { createStyleHook } from '../../theme';
import { FadingScrollRow } from '../FadingScrollRow';
import type { IconName } from '../Icon';
import { IconButton } from '../IconButton';
import type { EditorCommand, EditorStatus } from './bridgeProtocol';
import type { EditorBridge } from './EditorBridge';

type Tool = Exclude<EditorCommand, 'focus' | 'blur'> | 'link';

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
  undo: 'undo',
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
      'undo',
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
    'undo',
    'redo',
  ];
}

function listActiveTools({ activeCommands, href }: EditorStatus) {
  return href ? [...activeCommands, 'link'] : activeCommands;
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
  const runCommand = (command: EditorCommand) =>
    bridge.send({ type: 'command', command });

  return (
    <View role="toolbar" aria-label={t('toolbar.label')} style={styles.toolbar}>
      <FadingScrollRow
        // A new set of tools starts at its first one.
        key={tools[0]}
        background="surface"
        style={styles.tools}
      >
        {tools.map(tool => (
          <IconButton
            key={tool}
            icon={ICONS[tool]}
            label={t(`toolbar.${tool}`)}
            isSelected={activeTools.includes(tool)}
            isDisabled={
              (tool === 'undo' && !canUndo) || (tool === 'redo' && !canRedo)
            }
            onPress={tool === 'link' ? onEditLink : () => runCommand(tool)}
          />
        ))}
      </FadingScrollRow>
      <View style={styles.divider} />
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
      maxWidth: '100%',
      padding: spacing.xxs,
      borderRadius: radii.full,
      backgroundColor: colors.surface,
      boxShadow: shadows.menu,
    },
    tools: {
      flexShrink: 1,
      overflow: 'hidden',
      borderTopLeftRadius: radii.full,
      borderBottomLeftRadius: radii.full,
    },
    divider: {
      width: sizes.border,
      height: spacing.xxl,
      marginRight: spacing.xxs,
      backgroundColor: colors.border,
    },
  }),
);
