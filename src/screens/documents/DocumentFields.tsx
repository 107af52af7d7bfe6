import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Document } from '../../api';
import {
  BareTextInput,
  CardSection,
  DetailCard,
  SettingsRow,
  Text,
} from '../../components';
import { collapseWhitespace } from '../../domain/collapseWhitespace';
import {
  MAX_DOCUMENT_TEXT_LENGTH,
  MAX_DOCUMENT_TITLE_LENGTH,
} from '../../domain/documents';
import { useAutosavedText } from '../../hooks/useAutosavedText';
import { useWorkspace, type Actions } from '../../store';
import { createStyleHook } from '../../theme';
import { documentSizes } from '../../theme/documentTokens';

/** A text input lays out all of its text, so a long document opens as an excerpt. */
const EXCERPT_LENGTH = 10_000;

/** Returns a function that updates the document, unless it has been deleted meanwhile. */
function useUpdateDocument(id: string) {
  const { actions, tables } = useWorkspace();
  return (fields: Parameters<Actions['updateDocument']>[1]) => {
    if (tables.documents.get(id)) {
      actions.updateDocument(id, fields);
    }
  };
}

/** An emptied title keeps the last saved one. */
export function DocumentTitle({ record }: { record: Document }) {
  const styles = useStyles();
  const { t } = useTranslation('documents');
  const updateDocument = useUpdateDocument(record.id);
  const inputProps = useAutosavedText(record.title, text => {
    const title = collapseWhitespace(text);
    if (title !== '' && title !== record.title) {
      updateDocument({ title });
    }
  });
  return (
    <BareTextInput
      {...inputProps}
      multiline
      scrollEnabled={false}
      submitBehavior="blurAndSubmit"
      returnKeyType="done"
      variant="title"
      aria-label={t('title')}
      placeholder={t('title')}
      maxLength={MAX_DOCUMENT_TITLE_LENGTH}
      style={styles.title}
    />
  );
}

export function DocumentText({ record }: { record: Document }) {
  const styles = useStyles();
  const { t } = useTranslation('documents');
  const [isExpanded, setIsExpanded] = useState(false);
  const updateDocument = useUpdateDocument(record.id);
  const inputProps = useAutosavedText(record.text, (text, baseText) => {
    if (text !== baseText) {
      updateDocument({ text, baseText });
    }
  });

  if (!isExpanded && record.text.length > EXCERPT_LENGTH) {
    return (
      <DetailCard caption={t('text')}>
        <CardSection>
          <Text variant="reading">{`${record.text.slice(
            0,
            EXCERPT_LENGTH,
          )}…`}</Text>
        </CardSection>
        <SettingsRow
          icon="pencil-outline"
          label={t('showAllText')}
          accessory="none"
          onPress={() => setIsExpanded(true)}
        />
      </DetailCard>
    );
  }
  return (
    <DetailCard caption={t('text')}>
      <CardSection>
        <BareTextInput
          {...inputProps}
          multiline
          scrollEnabled={false}
          variant="reading"
          aria-label={t('text')}
          placeholder={t('textPlaceholder')}
          maxLength={MAX_DOCUMENT_TEXT_LENGTH}
          onFocus={() => setIsExpanded(true)}
          style={styles.text}
        />
      </CardSection>
    </DetailCard>
  );
}

const useStyles = createStyleHook(({ colors, spacing, typography }) => ({
  title: {
    paddingTop: spacing.sm,
    paddingBottom: spacing.sm,
    lineHeight: typography.title.lineHeight,
    color: colors.heading,
  },
  text: {
    minHeight: documentSizes.minTextHeight,
    lineHeight: typography.reading.lineHeight,
    textAlignVertical: 'top',
  },
}));
