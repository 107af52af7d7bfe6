import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  createStyleHook,
  sizes as sizeTokens,
  spacing as spacingTokens,
} from '../theme';
import type { IconAction } from './action';
import { EdgeFade } from './EdgeFade';
import { IconButton } from './IconButton';
import { useScreenFrame } from './ScreenFrame';
import { Text } from './Text';

export type HeaderProps = {
  title: string;
  subtitle?: string;
  /** Replaces the title, for a header with controls in the middle. */
  titleContent?: ReactNode;
  /** Replaces the frame's menu or back button; null shows none. */
  leadingAction?: IconAction | null;
  /** One action is a circle; more share a capsule. Null entries are omitted. */
  actions?: (IconAction | null)[];
};

export function Header({
  title,
  subtitle,
  titleContent,
  leadingAction,
  actions: optionalActions = [],
}: HeaderProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const frame = useScreenFrame();
  const leading =
    leadingAction === undefined ? frame.leadingAction : leadingAction;
  const actions = optionalActions.filter(action => action !== null);
  const height = top + sizeTokens.headerHeight;
  // Sides of equal width keep the title centred.
  const sideStyle = {
    width: sizeTokens.headerButton * Math.max(1, actions.length),
  };
  return (
    <View style={[styles.header, { height, paddingTop: top }]}>
      <EdgeFade
        edge="top"
        height={height + spacingTokens.xs}
        solidHeight={height - sizeTokens.headerFade}
      />
      {(leading || !titleContent) && (
        <View style={!titleContent && sideStyle}>
          {leading && <IconButton {...leading} variant="circle" />}
        </View>
      )}
      <View style={styles.title}>
        {titleContent ?? (
          <>
            {title !== '' && (
              <Text
                role="heading"
                variant="header"
                color="heading"
                numberOfLines={1}
                isFixedSize
              >
                {title}
              </Text>
            )}
            {subtitle ? (
              <Text
                variant="metadata"
                color="muted"
                numberOfLines={1}
                isFixedSize
              >
                {subtitle}
              </Text>
            ) : null}
          </>
        )}
      </View>
      {(actions.length > 0 || !titleContent) && (
        <View style={[sideStyle, actions.length > 0 && styles.capsule]}>
          {actions.map(action => (
            <IconButton key={action.label} {...action} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(
  ({ colors, radii, shadows, sizes, spacing }) => ({
    header: {
      position: 'absolute',
      top: 0,
      left: 0,
      right: 0,
      zIndex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.gutter,
    },
    title: { flex: 1, alignItems: 'center' },
    capsule: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-evenly',
      height: sizes.headerButton,
      borderRadius: radii.full,
      backgroundColor: colors.surface,
      boxShadow: shadows.circle,
    },
  }),
);
