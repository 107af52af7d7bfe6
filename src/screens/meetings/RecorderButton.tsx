import { View } from 'react-native';
import { Icon, SpringPressable, Text, type IconAction } from '../../components';
import { createStyleHook } from '../../theme';

export function RecorderButton({
  icon,
  label,
  onPress,
  isMain,
}: IconAction & { isMain?: boolean }) {
  const styles = useStyles();
  return (
    <SpringPressable aria-label={label} onPress={onPress} style={styles.button}>
      <View style={styles.discSlot}>
        <View style={[styles.disc, isMain && styles.mainDisc]}>
          <Icon
            name={icon}
            size={isMain ? 'xl' : 'md'}
            color={isMain ? 'onPrimary' : 'text'}
          />
        </View>
      </View>
      <Text variant="metadata" color="muted" numberOfLines={1} isFixedSize>
        {label}
      </Text>
    </SpringPressable>
  );
}

const useStyles = createStyleHook(({ colors, radii, sizes, spacing }) => ({
  button: {
    alignItems: 'center',
    gap: spacing.sm,
    width: sizes.recorderMainButton,
  },
  discSlot: { height: sizes.recorderMainButton, justifyContent: 'center' },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.recorderSideButton,
    height: sizes.recorderSideButton,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
  mainDisc: {
    width: sizes.recorderMainButton,
    height: sizes.recorderMainButton,
    backgroundColor: colors.primary,
  },
}));
