import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyleHook } from '../theme';
import { Button } from './Button';
import { SheetContext } from './SheetContext';
import { Text } from './Text';

type Props = {
  title: string;
  onDone: () => void;
  doneLabel?: string;
  isDoneDisabled?: boolean;
  /** False when the button only closes the sheet, which makes it secondary. */
  isSubmit?: boolean;
};

export function SheetHeader({
  title,
  onDone,
  doneLabel,
  isDoneDisabled,
  isSubmit = true,
}: Props) {
  const styles = useStyles();
  const sheet = useContext(SheetContext);
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <Text
        id={sheet?.titleId}
        role="heading"
        variant="bodyStrong"
        color="heading"
        numberOfLines={2}
        isFixedSize
        style={styles.title}
      >
        {title}
      </Text>
      <Button
        isCompact
        isFixedSize
        variant={isSubmit ? 'primary' : 'secondary'}
        label={doneLabel ?? t('done')}
        isDisabled={isDoneDisabled}
        onPress={onDone}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.xs,
  },
  title: { flex: 1 },
}));
