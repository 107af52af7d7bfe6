import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components';
import { useSyncStatus } from '../../store';
import { SyncDetails } from './SyncDetails';

/** Work that ends sooner than this shows no pill. */
export const PILL_DELAY_MS = 2000;

type SyncSheet = {
  /** Sending or the first sync has lasted for PILL_DELAY_MS. */
  isSlow: boolean;
  open: () => void;
};

const SyncSheetContext = createContext<SyncSheet | null>(null);

export function useSyncSheet(): SyncSheet {
  const sheet = useContext(SyncSheetContext);
  if (!sheet) {
    throw new Error('useSyncSheet requires a SyncSheetProvider ancestor');
  }
  return sheet;
}

function useIsTrueFor(value: boolean, durationMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    if (!value) {
      return;
    }
    const timer = setTimeout(() => setHasElapsed(true), durationMs);
    return () => {
      clearTimeout(timer);
      setHasElapsed(false);
    };
  }, [durationMs, value]);
  return value && hasElapsed;
}

/** Holds the sheet and the pill's delay, because the pill remounts when the sidebar comes or goes. */
export function SyncSheetProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation('sync');
  const [isOpen, setIsOpen] = useState(false);
  const isBusy = useSyncStatus(
    status => status.unsentCount > 0 || status.firstSyncProgress !== null,
  );
  const isSlow = useIsTrueFor(isBusy, PILL_DELAY_MS);
  const sheet = useMemo(
    () => ({ isSlow, open: () => setIsOpen(true) }),
    [isSlow],
  );
  return (
    <SyncSheetContext value={sheet}>
      {children}
      <Sheet
        title={t('title')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <SyncDetails />
      </Sheet>
    </SyncSheetContext>
  );
}
