import { View } from 'react-native';
import type { Urgency } from '../../api';
import { Icon, SpringPressable } from '../../components';
import { useFirstLineOffset } from '../../hooks/useFontScale';
import { createStyleHook, type TextVariant } from '../../theme';

type Props = {
  title: string;
  urgency: Urgency;
  isDone: boolean;
  /** The type of the title beside it, on whose first line it stays centred. */
  textVariant?: TextVariant;
  onPress: () => void;
};

/** The task's checkbox. Urgency shows in its shape as well as its colour. */
export function TaskRing({
  title,
  urgency,
  isDone,
  textVariant = 'row',
  onPress,
}: Props) {
  const styles = useStyles();
  const marginTop = useFirstLineOffset(textVariant);
  return (
    <SpringPressable
      role="checkbox"
      aria-checked={isDone}
      aria-label={title}
      onPress={onPress}
      style={[styles.target, { marginTop }]}
    >
      <View style={[styles.ring, isDone ? styles.done : styles[urgency]]}>
        {isDone && <Icon name="check-bold" size="xs" color="onPrimary" />}
        {!isDone && urgency === 'high' && (
          <Icon name="exclamation-thick" size="xs" color="danger" />
        )}
      </View>
    </SpringPressable>
  );
}

const useStyles = createStyleHook(({ colors, radii, sizes }) => ({
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.taskRing,
    height: sizes.taskRing,
    borderRadius: radii.full,
    borderWidth: sizes.borderThick,
  },
  high: { borderColor: colors.danger },
  normal: { borderColor: colors.controlBorder },
  low: { borderColor: colors.controlBorder, borderStyle: 'dotted' },
  done: { borderColor: colors.success, backgroundColor: colors.success },
}));
