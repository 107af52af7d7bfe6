import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Entity, Mention } from '../../api';
import { Avatar, Text } from '../../components';
import type { CalendarDate } from '../../domain/calendarDate';
import { findRelatedEntityIds } from '../../domain/entityBrief';
import { formatRelativeDay } from '../../i18n/formatDate';
import { useWorkspace } from '../../store';
import { createStyleHook } from '../../theme';
import { EntityChips } from './EntityChips';
import { MergeSuggestion } from './MergeSuggestion';

type Props = {
  entity: Entity;
  mentions: readonly Mention[];
  timeline: readonly Mention[];
  openTaskCount: number;
  today: CalendarDate;
};

export function EntityBrief({
  entity,
  mentions,
  timeline,
  openTaskCount,
  today,
}: Props) {
  const styles = useStyles();
  const { t } = useTranslation(['atlas', 'common']);
  const { tables } = useWorkspace();
  const relatedIds = useMemo(
    () =>
      findRelatedEntityIds(mentions, sourceId =>
        tables.mentions.list('sourceId', sourceId),
      ),
    [mentions, tables],
  );
  // A note can be written ahead for a future day, which is not a contact yet.
  const lastDate = timeline.find(
    mention => mention.sourceDate <= today,
  )?.sourceDate;
  const figures = [
    {
      label: t(
        entity.kind === 'project' ? 'brief.lastMention' : 'brief.lastContact',
      ),
      value: lastDate ? formatRelativeDay(lastDate, today) : t('brief.never'),
    },
    {
      label: t('brief.openTaskCount', { count: openTaskCount }),
      value: String(openTaskCount),
    },
    {
      label: t('brief.mentionCount', { count: timeline.length }),
      value: String(timeline.length),
    },
  ];

  return (
    <View style={styles.brief}>
      <View style={styles.identity}>
        <Avatar name={entity.name} kind={entity.kind} size="lg" />
        <Text
          role="heading"
          variant="title"
          color="heading"
          align="center"
          style={styles.name}
        >
          {entity.name}
        </Text>
        <Text variant="section" color={entity.kind}>
          {t(`common:entityKinds.${entity.kind}`)}
        </Text>
        {entity.aliases.length > 0 && (
          <Text variant="metadata" color="muted" align="center">
            {t('brief.alsoKnownAs', { names: entity.aliases.join(', ') })}
          </Text>
        )}
      </View>
      <View style={styles.figures}>
        {figures.map(({ label, value }, index) => (
          <View
            key={label}
            accessible
            style={[styles.figure, index > 0 && styles.divided]}
          >
            <Text
              variant="rowStrong"
              color="heading"
              align="center"
              isFixedSize
            >
              {value}
            </Text>
            <Text variant="metadata" color="muted" align="center" isFixedSize>
              {label}
            </Text>
          </View>
        ))}
      </View>
      <MergeSuggestion entityIds={[entity.id]} />
      <EntityChips
        isAmongListSections
        caption={t('brief.related')}
        entityIds={relatedIds}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii, shadows, spacing }) => ({
  brief: { gap: spacing.xl },
  identity: {
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xxl,
  },
  name: { marginTop: spacing.sm, maxWidth: '100%' },
  figures: {
    flexDirection: 'row',
    marginHorizontal: spacing.gutter,
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  figure: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.xs },
  divided: {
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderLeftColor: colors.hairline,
  },
}));
