import {
  DEFAULT_RUNTIME,
  type Runtime,
  type StorePlatform,
} from './environment';
import { createPreferences } from './preferences';
import { createSession } from './session';

/** All of the app's state. Nothing runs until `session.restore`. */
export function createAppStore(
  platform: StorePlatform,
  runtime: Partial<Runtime> = {},
) {
  const preferences = createPreferences(platform.storage);
  const session = createSession({
    platform,
    runtime: { ...DEFAULT_RUNTIME, ...runtime },
    loadPreferences: preferences.load,
  });
  return { preferences, session };
}

export type AppStore = ReturnType<typeof createAppStore>;
