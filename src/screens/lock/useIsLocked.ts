import { useStore } from 'zustand';
import { useWorkspace } from '../../store';

export function useIsLocked(): boolean {
  return useStore(useWorkspace().lock, state => state.isLocked);
}
