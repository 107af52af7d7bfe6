import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyleHook, type Tone } from '../theme';
import type { Action } from './action';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

type Props = {
  icon: IconName;
  title: string;
  help?: string;
  action?: Action;
  tone?: Tone;
  /** Shown below the help, such as a progress bar. */
  children?: ReactNode;
};

/** Centres itself in the free space of its parent. */
export function EmptyState({
  icon,
  title,
  help,
  action,
  tone,
  children,
}: Props) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View
        role={tone === 'danger' ? 'alert' : undefined}
        style={styles.content}
      >
        <IconDisc icon={icon} tone={tone} size="lg" />
        <Text
          role="heading"
          variant="calloutStrong"
          color="heading"
          align="center"
          style={styles.spaced}
        >
          {title}
        </Text>
        {help ? (
          <Text variant="callout" color="muted" align="center">
            {help}
          </Text>
        ) : null}
        {children ? <View style={styles.extra}>{children}</View> : null}
        {action && (
          <Button
            {...action}
            variant="secondary"
            isCompact
            style={styles.spaced}
          />
        )}
      </View>
    </View>
  );
}

type ErrorStateProps = { title?: string; help?: string; onRetry: () => void };

export function ErrorState({ title, help, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title ?? t('errorTitle')}
      help={help}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}

const useStyles = createStyleHook(({ sizes, spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xxxl,
  },
  content: {
    alignItems: 'center',
    gap: spacing.xs,
    width: '100%',
    maxWidth: sizes.emptyStateWidth,
  },
  extra: {
    alignSelf: 'stretch',
    marginTop: spacing.md,
    paddingHorizontal: spacing.xxxl,
  },
  spaced: { marginTop: spacing.md },
}));
