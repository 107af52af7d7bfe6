import { BackHandler, TextInput } from 'react-native';

/** Adds the native APIs and behaviour that the app relies on and react-native-web lacks. */
export function addNativeOnlyApis(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });

  // A browser would scroll the whole window to an input in a sheet that is still sliding in.
  HTMLInputElement.prototype.focus = function focusWithoutScrolling() {
    HTMLElement.prototype.focus.call(this, { preventScroll: true });
  };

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
