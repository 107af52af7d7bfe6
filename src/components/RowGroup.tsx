import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStyleHook } from '../theme';
import { Text } from './Text';

type Props = { caption?: string; footer?: string; children: ReactNode };

function RowGroup({
  shape,
  caption,
  footer,
  children,
}: Props & { shape: 'card' | 'group' }) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {caption ? (
        <Text
          role="heading"
          variant="metadataStrong"
          color="muted"
          style={styles.caption}
        >
          {caption}
        </Text>
      ) : null}
      <View style={[styles.surface, styles[shape]]}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((child, index) => (
            <Fragment key={child.key}>
              {index > 0 && <View style={styles.separator} />}
              {child}
            </Fragment>
          ))}
      </View>
      {footer ? (
        <Text variant="metadata" color="muted" style={styles.caption}>
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

/** A rounded card on a detail screen, with a hairline between its children. */
export function DetailCard(props: Props) {
  return <RowGroup shape="card" {...props} />;
}

/** A group of SettingsRows, with a hairline between its children. */
export function SettingsGroup(props: Props) {
  return <RowGroup shape="group" {...props} />;
}

/** Padding for free-form content in a DetailCard or SettingsGroup. */
export function CardSection({
  isAttached,
  children,
}: {
  /** Continues the row above it. */
  isAttached?: boolean;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <View style={[styles.section, isAttached && styles.attached]}>
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii, shadows, spacing }) => ({
  container: { gap: spacing.sm },
  caption: { paddingHorizontal: spacing.lg },
  surface: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  card: { borderRadius: radii.card, paddingHorizontal: spacing.xxs },
  group: { borderRadius: radii.group },
  separator: {
    height: StyleSheet.hairlineWidth,
    marginHorizontal: spacing.lg,
    backgroundColor: colors.hairline,
  },
  attached: { paddingTop: 0 },
  section: { gap: spacing.sm, padding: spacing.lg },
}));
