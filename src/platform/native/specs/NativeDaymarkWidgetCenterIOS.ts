import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Writes the JSON to the App Group and reloads the widgets' timelines. */
  saveSnapshot(json: string): Promise<void>;
}

export default TurboModuleRegistry.get<Spec>('DaymarkWidgetCenterIOS');
