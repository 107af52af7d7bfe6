import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useState, type Ref } from 'react';
import { View } from 'react-native';
import { createStyleHook, sizes, spacing } from '../theme';
import { useContentInsets } from './ScreenFrame';

type Props<Item> = Omit<FlashListProps<Item>, 'contentContainerStyle'> & {
  ref?: Ref<FlashListRef<Item>>;
};

const KEEP_SCROLL_OFFSET = { disabled: true };

/** The virtualised body of a Screen, centred at reading width. Rows are recycled, and bring their own padding. */
export function List<Item>(props: Props<Item>) {
  const styles = useStyles();
  const insets = useContentInsets();
  const [width, setWidth] = useState(0);
  const isEmpty = !props.data?.length;
  return (
    <View
      style={styles.container}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <FlashList
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
        {...props}
        contentContainerStyle={{
          ...(isEmpty && styles.emptyContent),
          paddingTop: insets.top,
          paddingBottom: insets.bottom + spacing.xxxl,
          paddingHorizontal: Math.max(0, width - sizes.readingWidth) / 2,
        }}
      />
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  container: { flex: 1 },
  emptyContent: { flexGrow: 1 },
}));
