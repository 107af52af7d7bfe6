import React from 'react';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
} from 'react-native-android-widget';
import type { KeyValueStorage } from '../storage';
import type { Widgets, WidgetSnapshot } from '../widget';
import { AndroidWidget } from './AndroidWidget';
import WidgetCenter from './specs/NativeDaymarkWidgetCenterIOS';
import { readValue } from './storage';

const SNAPSHOT_KEY = 'widgetSnapshot';

/** The class names of the Android widget providers. */
const SMALL_WIDGET = 'SmallWidget';
const MEDIUM_WIDGET = 'MediumWidget';

function renderSnapshot(snapshot: WidgetSnapshot, widgetName: string) {
  const { entries, light, dark } = snapshot;
  const entry =
    entries.filter(({ startsAt }) => startsAt <= Date.now()).at(-1) ??
    entries[0];
  const isSmall = widgetName === SMALL_WIDGET;
  const props = { isSmall, content: isSmall ? entry.small : entry.medium };
  return {
    light: <AndroidWidget {...props} palette={light} />,
    dark: <AndroidWidget {...props} palette={dark} />,
  };
}

function createAndroidWidgets(deviceStorage: KeyValueStorage): Widgets {
  // Android starts this task without the app's views, for each periodic update.
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    const json = await readValue(deviceStorage, SNAPSHOT_KEY);
    if (json) {
      renderWidget(renderSnapshot(JSON.parse(json), widgetInfo.widgetName));
    }
  });

  return {
    async update(snapshot) {
      await deviceStorage.setMany({ [SNAPSHOT_KEY]: JSON.stringify(snapshot) });
      for (const widgetName of [SMALL_WIDGET, MEDIUM_WIDGET]) {
        await requestWidgetUpdate({
          widgetName,
          renderWidget: () => renderSnapshot(snapshot, widgetName),
        });
      }
    },
  };
}

export function createWidgets(deviceStorage: KeyValueStorage): Widgets {
  const widgetCenter = WidgetCenter;
  return widgetCenter
    ? {
        update: snapshot => widgetCenter.saveSnapshot(JSON.stringify(snapshot)),
      }
    : createAndroidWidgets(deviceStorage);
}
