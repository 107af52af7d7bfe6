import { BackHandler, Dimensions, TextInput } from 'react-native';

/** Adds the native APIs and behaviour that the app relies on and react-native-web lacks. */
export function addNativeOnlyApis(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });

  // A browser scrolls even a clipped view to reveal a focused input, as in a sheet that is still sliding in.
  document.addEventListener(
    'scroll',
    ({ target }) => {
      if (
        target instanceof HTMLDivElement &&
        !('getScrollResponder' in target) &&
        getComputedStyle(target).overflow === 'hidden'
      ) {
        target.scrollTo(0, 0);
      }
    },
    { capture: true },
  );

  // react-native-web reports a fontScale of 1. This listener runs first, and substitutes the root's `data-font-scale`.
  Dimensions.addEventListener('change', ({ window: metrics }) => {
    metrics.fontScale = Number(document.documentElement.dataset.fontScale ?? 1);
  });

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
