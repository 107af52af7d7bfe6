import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Text } from '../../components';
import { createStyleHook } from '../../theme';

/** An illustration: a line of a note, and the task that comes from it. */
export function SignInExample() {
  const styles = useStyles();
  const { t } = useTranslation('signIn');
  return (
    <View aria-hidden>
      <View style={styles.note}>
        <Text variant="reading" color="secondary" isFixedSize>
          <Trans
            t={t}
            i18nKey="example.note"
            components={{
              person: (
                <Text
                  variant="reading"
                  color="person"
                  isFixedSize
                  style={styles.link}
                />
              ),
              project: (
                <Text
                  variant="reading"
                  color="project"
                  isFixedSize
                  style={styles.link}
                />
              ),
            }}
          />
        </Text>
      </View>
      <View style={styles.task}>
        <View style={styles.ring} />
        <Text
          variant="calloutStrong"
          numberOfLines={1}
          isFixedSize
          style={styles.taskTitle}
        >
          {t('example.task')}
        </Text>
        <Badge label={t('example.due')} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(
  ({ colors, radii, shadows, sizes, spacing }) => ({
    note: {
      marginRight: spacing.xxl,
      padding: spacing.xl,
      paddingBottom: spacing.xxxl,
      borderRadius: radii.dialog,
      backgroundColor: colors.surface,
      boxShadow: shadows.card,
    },
    link: { textDecorationLine: 'underline' },
    task: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      marginTop: -spacing.lg,
      marginLeft: spacing.xxxl,
      padding: spacing.md,
      borderRadius: radii.dialog,
      borderWidth: sizes.border,
      borderColor: colors.hairline,
      backgroundColor: colors.surface,
      boxShadow: shadows.menu,
    },
    ring: {
      width: sizes.taskRing,
      height: sizes.taskRing,
      borderRadius: radii.full,
      borderWidth: sizes.borderThick,
      borderColor: colors.controlBorder,
    },
    taskTitle: { flex: 1 },
  }),
);
