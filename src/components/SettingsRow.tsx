import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { RowPressable } from './RowPressable';
import { Switch } from './Switch';
import { Text } from './Text';

type ContentProps = {
  label: string;
  description?: string;
  icon?: IconName;
  /** Shown in place of `icon`. */
  leading?: ReactNode;
  value?: string;
  valueColor?: ColorName;
  /** Shown after `value`. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
};

function RowContent({
  label,
  description,
  icon,
  leading,
  value,
  valueColor = 'muted',
  trailing,
  isDestructive,
}: ContentProps) {
  const styles = useStyles();
  return (
    <>
      {leading ??
        (icon && (
          <Icon name={icon} color={isDestructive ? 'danger' : 'secondary'} />
        ))}
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text color={isDestructive ? 'danger' : 'text'} style={styles.text}>
            {label}
          </Text>
          {value ? (
            <Text color={valueColor} numberOfLines={2} style={styles.text}>
              {value}
            </Text>
          ) : null}
        </View>
        {description ? (
          <Text variant="metadata" color="muted">
            {description}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );
}

type SettingsRowProps = ContentProps & {
  onPress?: () => void;
  accessory?: 'chevron' | 'none';
  isSelected?: boolean;
};

/** Label on the left and value on the right, in a SettingsGroup or DetailCard. */
export function SettingsRow({
  onPress,
  accessory = 'chevron',
  isSelected,
  ...content
}: SettingsRowProps) {
  const styles = useStyles();
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <RowPressable
      disabled={content.isDisabled}
      isSelected={isSelected}
      onPress={onPress}
      style={[styles.row, content.isDisabled && styles.disabled]}
    >
      <RowContent {...content} />
      {accessory === 'chevron' && (
        <Icon name="chevron-right" size="sm" color="muted" />
      )}
    </RowPressable>
  );
}

type SwitchRowProps = ContentProps & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <RowPressable
      role="switch"
      aria-checked={isOn}
      disabled={content.isDisabled}
      onPress={() => onChange(!isOn)}
      style={[styles.row, content.isDisabled && styles.disabled]}
    >
      <RowContent {...content} />
      <Switch isOn={isOn} />
    </RowPressable>
  );
}

type ChoiceRowProps = ContentProps & {
  isChecked: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
};

export function ChoiceRow({
  isChecked,
  onPress,
  role = 'radio',
  ...content
}: ChoiceRowProps) {
  const styles = useStyles();
  return (
    <RowPressable
      role={role}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.row}
    >
      <RowContent {...content} />
      <Icon name="check" color={isChecked ? 'heading' : 'transparent'} />
    </RowPressable>
  );
}

const useStyles = createStyleHook(({ opacities, sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.rowHeight,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  disabled: { opacity: opacities.disabled },
  texts: { flex: 1, gap: spacing.xxs },
  // A value that does not fit beside its label wraps below it.
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  text: { maxWidth: '100%' },
}));
