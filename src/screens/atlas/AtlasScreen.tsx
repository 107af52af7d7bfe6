import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, SplitView } from '../../components';
import { useSelection } from '../../hooks/useSelection';
import {
  destinationIcons,
  usePushScreen,
  useSearchAction,
  useTabAction,
} from '../../navigation';
import { EntityFormSheet } from './EntityFormSheet';
import { EntityList } from './EntityList';
import { EntityPage } from './EntityPage';

export function AtlasScreen() {
  const { t } = useTranslation('atlas');
  const pushScreen = usePushScreen();
  const selection = useSelection(entityId =>
    pushScreen('Entity', { entityId }),
  );
  const [isAdding, setIsAdding] = useState(false);
  const searchAction = useSearchAction();
  useTabAction({
    icon: 'plus',
    label: t('form.addTitle'),
    onPress: () => setIsAdding(true),
  });

  return (
    <SplitView
      selection={selection}
      renderDetail={entityId => <EntityPage entityId={entityId} />}
      placeholder={
        <EmptyState
          icon={destinationIcons.Atlas}
          title={t('empty.selectTitle')}
          help={t('empty.selectHelp')}
        />
      }
    >
      <Screen title={t('title')} actions={[searchAction]}>
        <EntityList selection={selection} />
      </Screen>
      <EntityFormSheet
        isOpen={isAdding}
        onClose={() => setIsAdding(false)}
        onCreate={selection.open}
      />
    </SplitView>
  );
}
