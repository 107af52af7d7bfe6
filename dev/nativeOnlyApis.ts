import { BackHandler, TextInput } from 'react-native';

/** Adds the React Native APIs that the app uses and react-native-web lacks. */
export function addNativeOnlyApis(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });

  // The Escape key acts as Android's back button.
  const handlers: Parameters<BackHandler['addEventListener']>[1][] = [];
  BackHandler.addEventListener = (_eventName, handler) => {
    handlers.unshift(handler);
    return { remove: () => handlers.splice(handlers.indexOf(handler), 1) };
  };
  window.addEventListener(
    'keydown',
    ({ key, timeStamp }) => {
      if (key === 'Escape') {
        handlers.some(handler =>
          handler({ type: 'hardwareBackPress', timeStamp }),
        );
      }
    },
    { capture: true },
  );
}
