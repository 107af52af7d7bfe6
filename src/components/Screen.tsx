import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../theme';
import { Header, type HeaderProps } from './Header';
import { useContentInsets } from './ScreenFrame';

type Props = HeaderProps & {
  /** Pads the body clear of the header and floating controls, for content that is not a List or ScrollContent. */
  isInset?: boolean;
  children: ReactNode;
};

/** The canvas and its overlay header. The body extends under the header unless `isInset`. */
export function Screen({ isInset, children, ...headerProps }: Props) {
  const styles = useStyles();
  const insets = useContentInsets();
  return (
    <View style={styles.screen}>
      <Header {...headerProps} />
      <View
        style={[
          styles.body,
          isInset && { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  body: { flex: 1 },
}));
