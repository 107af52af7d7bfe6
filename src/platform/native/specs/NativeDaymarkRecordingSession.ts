import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

/** What the recorder library lacks: a foreground service, and interruption events. */
export interface Spec extends TurboModule {
  /** Call once the recorder runs. The texts are for Android's notification. */
  begin(title: string, body: string): Promise<void>;
  /** False while a call or another app holds the microphone. */
  reclaimMicrophone(): Promise<boolean>;
  end(): void;
  /** True when an interruption begins, false when it ends. */
  readonly onInterruption: CodegenTypes.EventEmitter<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>(
  'DaymarkRecordingSession',
);
