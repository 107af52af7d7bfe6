import { act, render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { AppProviders } from '../src/AppProviders';
import { ConfirmProvider, ToastHost } from '../src/components';
import { StoreContextProvider } from '../src/store';
import { createTestStore, type TestStoreOptions } from './testStore';

/** Renders `element` for a signed-in, offline user whose store holds `options.records`. */
export async function renderWithStore(
  element: ReactElement,
  options: TestStoreOptions = {},
) {
  const testStore = await createTestStore(options);

  function Wrapper({ children }: { children: ReactNode }) {
    return (
      <AppProviders platform={testStore.platform}>
        <StoreContextProvider store={testStore.store}>
          <ConfirmProvider>{children}</ConfirmProvider>
          <ToastHost />
        </StoreContextProvider>
      </AppProviders>
    );
  }

  const rendered = render(element, { wrapper: Wrapper });
  // Applies the state updates of promises that mount effects started.
  await act(async () => {});
  return { ...testStore, ...rendered };
}
