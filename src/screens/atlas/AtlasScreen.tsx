import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, SplitView } from '../../components';
import { useSelection } from '../../hooks/useSelection';
import { usePushScreen, useSearchAction, useTabAction } from '../../navigation';
import { useTableSelector } from '../../store';
import { EntityFormSheet } from './EntityFormSheet';
import { EntityList } from './EntityList';
import { EntityPage } from './EntityPage';
import { RecentMentions } from './RecentMentions';

export function AtlasScreen() {
  const { t } = useTranslation('atlas');
  const pushScreen = usePushScreen();
  const selection = useSelection(entityId =>
    pushScreen('Entity', { entityId }),
  );
  const [isAdding, setIsAdding] = useState(false);
  const [initialName, setInitialName] = useState('');
  const openForm = (name: string) => {
    setInitialName(name);
    setIsAdding(true);
  };
  const hasEntities = useTableSelector(
    'entities',
    entities => entities.getAll().length > 0,
  );
  const searchAction = useSearchAction();
  useTabAction({
    icon: 'plus',
    label: t('form.addTitle'),
    isFullWidth: !hasEntities,
    onPress: () => openForm(''),
  });

  return (
    <SplitView
      selection={selection}
      renderDetail={entityId => <EntityPage entityId={entityId} />}
      placeholder={hasEntities && <RecentMentions onOpen={selection.open} />}
    >
      <Screen title={t('title')} actions={[searchAction]}>
        <EntityList selection={selection} onAdd={openForm} />
      </Screen>
      <EntityFormSheet
        // Another name discards the retained draft.
        key={initialName}
        initialName={initialName}
        isOpen={isAdding}
        onClose={() => setIsAdding(false)}
        onCreate={selection.open}
      />
    </SplitView>
  );
}
