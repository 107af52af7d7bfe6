import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  EdgeFade,
  Icon,
  IconButton,
  SpringPressable,
  Text,
} from '../components';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { createStyleHook, spacing as spacingTokens } from '../theme';
import { destinationIcons, TAB_NAMES } from './destinations';
import { TAB_BAR_RESERVE } from './tabBarReserve';
import type { TabAction } from './useTabAction';

type Props = BottomTabBarProps & { action: TabAction | undefined };

/** The floating tabs and action button. Beside a sidebar, only the action button remains. */
export function TabBar({ state, navigation, insets, action }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { hasSidebar } = useWindowLayout();

  const selectTab = (index: number) => {
    const route = state.routes[index];
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name, route.params);
  };

  // Beside the sidebar, Today's button would cover the note's side panel, and a tap on the note writes.
  if (hasSidebar && TAB_NAMES[state.index] === 'Today') {
    return null;
  }

  return (
    <View
      style={[
        styles.bar,
        hasSidebar && styles.besideSidebar,
        hasSidebar && !action?.isFullWidth && styles.overListPane,
        { paddingBottom: insets.bottom + spacingTokens.md },
      ]}
    >
      {!hasSidebar && (
        <>
          <EdgeFade
            edge="bottom"
            height={insets.bottom + TAB_BAR_RESERVE + spacingTokens.md}
            solidHeight={insets.bottom + spacingTokens.md}
          />
          <View role="tablist" style={styles.capsule}>
            {TAB_NAMES.map((name, index) => {
              const isSelected = index === state.index;
              const color = isSelected ? 'heading' : 'muted';
              const label = t(`destinations.${name}`);
              return (
                <SpringPressable
                  key={name}
                  role="tab"
                  aria-label={label}
                  aria-selected={isSelected}
                  onPress={() => selectTab(index)}
                  style={[styles.tab, isSelected && styles.selectedTab]}
                >
                  <Icon name={destinationIcons[name]} color={color} />
                  <Text
                    variant="badge"
                    color={color}
                    numberOfLines={1}
                    isFixedSize
                  >
                    {label}
                  </Text>
                </SpringPressable>
              );
            })}
          </View>
        </>
      )}
      {action && <IconButton {...action} variant="primary" />}
    </View>
  );
}

const useStyles = createStyleHook(
  ({ colors, radii, shadows, sizes, spacing }) => ({
    bar: {
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: 0,
      pointerEvents: 'box-none',
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.gutter,
    },
    besideSidebar: {
      justifyContent: 'flex-end',
      bottom: spacing.xs,
    },
    overListPane: { width: sizes.listPaneWidth },
    capsule: {
      flex: 1,
      flexDirection: 'row',
      maxWidth: sizes.tabBarMaxWidth,
      height: sizes.tabBarHeight,
      padding: spacing.xs,
      borderRadius: radii.full,
      backgroundColor: colors.surface,
      boxShadow: shadows.menu,
    },
    tab: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xxs,
      borderRadius: radii.full,
    },
    selectedTab: { backgroundColor: colors.activeTab },
  }),
);
