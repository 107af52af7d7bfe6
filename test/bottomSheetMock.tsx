import { useImperativeHandle, type ReactNode, type Ref } from 'react';
import { ScrollView, TextInput, View } from 'react-native';

type Props = {
  ref: Ref<{ present(): void; dismiss(): void }>;
  onDismiss: () => void;
  children: ReactNode;
};

/** The real sheet waits for layout and animation. Swipe this one away with `fireEvent(screen.getByTestId('sheet'), 'dismiss')`. */
export function BottomSheetModal({ ref, onDismiss, children }: Props) {
  useImperativeHandle(ref, () => ({ present() {}, dismiss: onDismiss }));
  return <View testID="sheet">{children}</View>;
}

export function BottomSheetModalProvider({
  children,
}: {
  children: ReactNode;
}) {
  return children;
}

export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;
