import type { IconAction } from './action';
import { SettingsGroup } from './RowGroup';
import { SettingsRow } from './SettingsRow';
import { Sheet } from './Sheet';

export type MenuAction = IconAction & { isDestructive?: boolean };

type Props = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  actions: MenuAction[];
};

/** A sheet of actions. It closes when one is chosen. */
export function ActionMenu({ isOpen, onClose, title, actions }: Props) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <SettingsGroup>
        {actions.map(action => (
          <SettingsRow
            key={action.label}
            {...action}
            accessory="none"
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </SettingsGroup>
    </Sheet>
  );
}
