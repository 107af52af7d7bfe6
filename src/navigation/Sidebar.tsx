import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar, BrandMark, Icon, Text, Wordmark } from '../components';
import { createStyleHook } from '../theme';
import {
  destinationIcons,
  MENU_NAMES,
  TAB_NAMES,
  type Destination,
} from './destinations';

const SECTIONS: readonly (readonly Destination[])[] = [
  ['Search'],
  TAB_NAMES,
  MENU_NAMES,
];

type Props = {
  email: string;
  activeDestination: Destination;
  onSelect: (destination: Destination) => void;
  /** Status pills, shown above the account. */
  children: ReactNode;
};

export function Sidebar({
  email,
  activeDestination,
  onSelect,
  children,
}: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const safeArea = useSafeAreaInsets();

  const getRowProps = (destination: Destination) => {
    const isActive = destination === activeDestination;
    return {
      'aria-label': t(`destinations.${destination}`),
      onPress: () => onSelect(destination),
      style: ({ pressed }: { pressed: boolean }) => [
        styles.row,
        (isActive || pressed) && styles.activeRow,
      ],
    };
  };

  return (
    <View
      role="navigation"
      style={[
        styles.sidebar,
        { paddingTop: safeArea.top, paddingBottom: safeArea.bottom },
      ]}
    >
      <View style={styles.header}>
        <BrandMark size="sm" />
        <Wordmark />
      </View>
      <ScrollView role="tablist" contentContainerStyle={styles.sections}>
        {SECTIONS.map(section => (
          <View key={section[0]} style={styles.section}>
            {section.map(destination => {
              const isActive = destination === activeDestination;
              return (
                <Pressable
                  key={destination}
                  role="tab"
                  aria-selected={isActive}
                  {...getRowProps(destination)}
                >
                  <Icon
                    name={destinationIcons[destination]}
                    color={isActive ? 'heading' : 'secondary'}
                  />
                  <Text
                    variant={isActive ? 'rowStrong' : 'row'}
                    numberOfLines={1}
                  >
                    {t(`destinations.${destination}`)}
                  </Text>
                </Pressable>
              );
            })}
          </View>
        ))}
      </ScrollView>
      <View style={styles.sections}>
        <View style={styles.pills}>{children}</View>
        <Pressable role="button" {...getRowProps('Settings')}>
          <Avatar name={email} size="sm" />
          <Text
            variant="callout"
            color="secondary"
            numberOfLines={1}
            style={styles.email}
          >
            {email}
          </Text>
          <Icon name={destinationIcons.Settings} />
        </Pressable>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii, sizes, spacing }) => ({
  sidebar: { width: sizes.sidebarWidth, backgroundColor: colors.sidebar },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: sizes.headerHeight,
    paddingHorizontal: spacing.xxl,
  },
  sections: {
    gap: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  section: { gap: spacing.xxs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.group,
  },
  activeRow: { backgroundColor: colors.sidebarActive },
  email: { flex: 1 },
}));
