import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  IconDisc,
  SettingsGroup,
  SettingsRow,
  Sheet,
  SpringPressable,
  Text,
} from '../components';
import { createStyleHook } from '../theme';
import { destinationIcons, MENU_NAMES } from './destinations';

type MenuName = (typeof MENU_NAMES)[number] | 'Settings';

type Props = {
  isOpen: boolean;
  onClose: () => void;
  onSelect: (name: MenuName) => void;
};

export function MenuSheet({ isOpen, onClose, onSelect }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const select = (name: MenuName) => {
    onClose();
    onSelect(name);
  };
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('menu')}>
      <View style={styles.grid}>
        {MENU_NAMES.map(name => (
          <SpringPressable
            key={name}
            aria-label={t(`destinations.${name}`)}
            onPress={() => select(name)}
            style={styles.tile}
          >
            <IconDisc icon={destinationIcons[name]} />
            <View>
              <Text variant="rowStrong" color="heading" isFixedSize>
                {t(`destinations.${name}`)}
              </Text>
              <Text variant="metadata" color="muted" isFixedSize>
                {t(`destinationHints.${name}`)}
              </Text>
            </View>
          </SpringPressable>
        ))}
      </View>
      <SettingsGroup>
        <SettingsRow
          icon={destinationIcons.Settings}
          label={t('destinations.Settings')}
          onPress={() => select('Settings')}
        />
      </SettingsGroup>
    </Sheet>
  );
}

const useStyles = createStyleHook(({ colors, radii, shadows, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.dialog,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
