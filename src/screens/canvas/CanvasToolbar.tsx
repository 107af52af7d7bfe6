import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { StrokeColor } from '../../api';
import { Icon, SpringPressable, type IconName } from '../../components';
import type { CanvasEditor, CanvasTool } from '../../domain/canvas/editor';
import { createStyleHook, useTheme } from '../../theme';
import { documentSizes } from '../../theme/documentTokens';
import { getStrokeFill } from './strokeFill';

const TOOLS: { tool: CanvasTool; icon: IconName }[] = [
  { tool: 'pen', icon: 'fountain-pen' },
  { tool: 'highlighter', icon: 'marker' },
  { tool: 'eraser', icon: 'eraser' },
  { tool: 'scroll', icon: 'hand-back-right-outline' },
];

const COLORS: StrokeColor[] = ['ink', 'blue', 'green', 'red', 'amber'];

interface ChoiceProps {
  label: string;
  isChecked: boolean;
  onPress: () => void;
  children: ReactNode;
}

function Choice({ label, isChecked, onPress, children }: ChoiceProps) {
  const styles = useStyles();
  return (
    <SpringPressable
      role="radio"
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.choice, isChecked && styles.checked]}
    >
      {children}
    </SpringPressable>
  );
}

export function CanvasToolbar({ editor }: { editor: CanvasEditor }) {
  const styles = useStyles();
  const { t } = useTranslation('canvas');
  const { colors } = useTheme();
  const currentTool = useStore(editor.store, state => state.tool);
  const currentColor = useStore(editor.store, ({ tool, colors: byTool }) =>
    tool === 'pen' || tool === 'highlighter' ? byTool[tool] : null,
  );
  const getSwatchColor = (color: StrokeColor) =>
    getStrokeFill(
      { tool: currentTool === 'highlighter' ? 'highlighter' : 'pen', color },
      colors,
    ).fill;

  return (
    <View style={styles.toolbar}>
      <View role="radiogroup" aria-label={t('tool')} style={styles.group}>
        {TOOLS.map(({ tool, icon }) => (
          <Choice
            key={tool}
            label={t(`tools.${tool}`)}
            isChecked={tool === currentTool}
            onPress={() => editor.setTool(tool)}
          >
            <Icon
              name={icon}
              color={tool === currentTool ? 'heading' : 'muted'}
            />
          </Choice>
        ))}
      </View>
      <View style={styles.divider} />
      <View role="radiogroup" aria-label={t('color')} style={styles.group}>
        {COLORS.map(color => (
          <Choice
            key={color}
            label={t(`colors.${color}`)}
            isChecked={color === currentColor}
            onPress={() => editor.setColor(color)}
          >
            <View
              style={[
                styles.swatch,
                { backgroundColor: getSwatchColor(color) },
              ]}
            />
          </Choice>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(
  ({ colors, radii, shadows, sizes, spacing }) => ({
    toolbar: {
      flexDirection: 'row',
      gap: spacing.sm,
      padding: spacing.sm,
      borderRadius: radii.full,
      backgroundColor: colors.sheet,
      boxShadow: shadows.menu,
    },
    group: { flexDirection: 'row', gap: spacing.xs },
    divider: {
      width: StyleSheet.hairlineWidth,
      marginVertical: spacing.sm,
      backgroundColor: colors.border,
    },
    choice: {
      alignItems: 'center',
      justifyContent: 'center',
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      borderRadius: radii.full,
    },
    checked: { backgroundColor: colors.sidebarActive },
    swatch: {
      width: documentSizes.swatch,
      height: documentSizes.swatch,
      borderRadius: radii.full,
    },
  }),
);
