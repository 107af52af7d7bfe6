import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useFirstLineOffset } from '../hooks/useFontScale';
import {
  createStyleHook,
  spacing as spacingTokens,
  tones,
  useTheme,
  type Tone,
} from '../theme';
import type { Action } from './action';
import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

type Props = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  style?: StyleProp<ViewStyle>;
  /** Shown below the message, such as a progress bar. */
  children?: ReactNode;
};

/** A tinted inline notice: an error, a denied permission, a limit, or waiting for a connection. */
export function Banner({
  message,
  title,
  tone = 'neutral',
  icon,
  action,
  style,
  children,
}: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, fill } = tones[tone];
  const iconOffset = useFirstLineOffset('callout');
  const isError = tone === 'danger';
  return (
    <View
      role={isError ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[fill] }, style]}
    >
      <View style={{ marginTop: iconOffset }}>
        <Icon
          name={
            icon ?? (isError ? 'alert-circle-outline' : 'information-outline')
          }
          color={foreground}
        />
      </View>
      <View style={styles.body}>
        {title ? <Text variant="calloutStrong">{title}</Text> : null}
        <Text variant="callout" color={title ? 'secondary' : 'text'}>
          {message}
        </Text>
        {children ? <View style={styles.extra}>{children}</View> : null}
        {action && (
          <SpringPressable
            hitSlop={spacingTokens.sm}
            onPress={action.onPress}
            style={styles.action}
          >
            <Text
              variant="calloutStrong"
              color={tone === 'neutral' ? 'link' : foreground}
            >
              {action.label}
            </Text>
          </SpringPressable>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ radii, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.group,
  },
  body: { flex: 1, gap: spacing.xxs },
  extra: { paddingVertical: spacing.xs },
  action: { alignSelf: 'flex-start', paddingVertical: spacing.xs },
}));
