import { useTranslation } from 'react-i18next';
import type { IconAction } from './action';
import { SettingsGroup } from './RowGroup';
import { SettingsRow } from './SettingsRow';
import { Sheet } from './Sheet';
import { SheetHeader } from './SheetHeader';

export type MenuAction = IconAction & { isDestructive?: boolean };

type Props = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  actions: MenuAction[];
};

/** A sheet of actions. It closes when one is chosen. */
export function ActionMenu({ isOpen, onClose, title, actions }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <SheetHeader
        title={title}
        doneLabel={t('cancel')}
        isSubmit={false}
        onDone={onClose}
      />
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
