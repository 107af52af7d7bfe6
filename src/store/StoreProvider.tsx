import React, {
  createContext,
  useContext,
  useEffect,
  type ReactNode,
} from 'react';
import { useStore } from 'zustand';
import type { AppStore } from './appStore';
import type { Workspace } from './workspace';

const AppStoreContext = createContext<AppStore | null>(null);
const WorkspaceContext = createContext<Workspace | null>(null);

interface Props {
  store: AppStore;
  children: ReactNode;
}

/** Provides a `store` whose session the caller restores and closes. */
export function StoreContextProvider({ store, children }: Props) {
  const workspace = useStore(store.session.store, session =>
    session.status === 'signedIn' ? session.workspace : null,
  );
  return (
    <AppStoreContext value={store}>
      <WorkspaceContext value={workspace}>{children}</WorkspaceContext>
    </AppStoreContext>
  );
}

/** Restores the session on mount and closes it on unmount. */
export function StoreProvider({ store, children }: Props) {
  useEffect(() => {
    store.session.restore();
    return () => {
      store.session.close();
    };
  }, [store]);
  return <StoreContextProvider store={store}>{children}</StoreContextProvider>;
}

export function useAppStore(): AppStore {
  const store = useContext(AppStoreContext);
  if (!store) {
    throw new Error('useAppStore was called outside StoreProvider');
  }
  return store;
}

export function useWorkspace(): Workspace {
  const workspace = useContext(WorkspaceContext);
  if (!workspace) {
    throw new Error('useWorkspace was called without a signed-in session');
  }
  return workspace;
}

export function useSession() {
  return useStore(useAppStore().session.store);
}

export function usePreferences() {
  return useStore(useAppStore().preferences.store);
}

export function useActions() {
  return useWorkspace().actions;
}
