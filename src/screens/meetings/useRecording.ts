import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { usePlatform } from '../../platform';
import { useWorkspace, type Workspace } from '../../store';
import {
  createRecordingController,
  type RecordingController,
} from './recordingController';

const controllers = new WeakMap<Workspace, RecordingController>();

/** The one controller of the signed-in workspace. */
export function useRecordingController(): RecordingController {
  const workspace = useWorkspace();
  const platform = usePlatform();
  const controller =
    controllers.get(workspace) ??
    createRecordingController(workspace, platform);
  controllers.set(workspace, controller);
  return controller;
}

/** The meeting that this device is recording, or null. */
export function useRecordingMeetingId(): string | null {
  return useStore(useRecordingController().store, state => state.meetingId);
}

export function useRecorderState() {
  const { recorder } = usePlatform();
  return useSyncExternalStore(
    recorder.subscribe,
    () => recorder.getStatus().state,
  );
}

/** Whole seconds in milliseconds, so that level updates cause no render. */
export function useRecordedMs(): number {
  const { recorder } = usePlatform();
  return useSyncExternalStore(
    recorder.subscribe,
    () => Math.floor(recorder.getStatus().durationMs / 1000) * 1000,
  );
}
