import { View } from 'react-native';
import { Chip, ChipGroup, entityIcons, Text } from '../../components';
import { usePushScreen } from '../../navigation';
import { useEntities } from '../../store';
import { createStyleHook } from '../../theme';

/** A captioned row of chips that open their entities; nothing when no id resolves. */
export function EntityChips({
  caption,
  entityIds,
  isAmongListSections,
}: {
  caption: string;
  entityIds: readonly string[];
  /** Styles the caption as a SectionHeader instead of a card's caption. */
  isAmongListSections?: boolean;
}) {
  const styles = useStyles();
  const pushScreen = usePushScreen();
  const entities = useEntities(entityIds);
  if (entities.length === 0) {
    return null;
  }
  return (
    <View style={[styles.section, isAmongListSections && styles.listSection]}>
      <Text
        role="heading"
        variant={isAmongListSections ? 'section' : 'metadataStrong'}
        color={isAmongListSections ? 'heading' : 'muted'}
      >
        {caption}
      </Text>
      <ChipGroup>
        {entities.map(({ id, kind, name }) => (
          <Chip
            key={id}
            tone={kind}
            icon={entityIcons[kind]}
            label={name}
            accessibilityLabel={name}
            onPress={() => pushScreen('Entity', { entityId: id })}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const useStyles = createStyleHook(({ sizes, spacing }) => ({
  section: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  listSection: { paddingHorizontal: sizes.rowPaddingHorizontal },
}));
