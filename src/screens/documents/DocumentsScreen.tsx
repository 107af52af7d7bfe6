import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionMenu,
  EmptyState,
  List,
  Screen,
  SplitView,
} from '../../components';
import { compareText } from '../../domain/compareText';
import { useSelection } from '../../hooks/useSelection';
import { useToday } from '../../hooks/useToday';
import { useRouteAction, type StackScreenProps } from '../../navigation';
import { useRecords } from '../../store';
import { MissingRecordsState } from '../shared/MissingRecordsState';
import { DocumentDetail } from './DocumentDetail';
import { DocumentRow } from './DocumentRow';
import { useAddMenu } from './useAddMenu';

export function DocumentsScreen({ navigation }: StackScreenProps<'Documents'>) {
  const { t } = useTranslation(['documents', 'common']);
  const today = useToday();
  const records = useRecords('documents');
  const documents = useMemo(
    () =>
      [...records].sort((left, right) =>
        compareText(right.createdAt, left.createdAt),
      ),
    [records],
  );
  const selection = useSelection(
    documentId => navigation.navigate('DocumentDetail', { documentId }),
    documents.at(0)?.id,
  );
  const addMenu = useAddMenu(selection.open);
  useRouteAction('capture', addMenu.takePhoto);

  const emptyState = (
    <EmptyState
      icon="file-document-outline"
      title={t('emptyTitle')}
      help={t('emptyHelp')}
      action={{ label: t('addFirst'), onPress: addMenu.open }}
    />
  );

  return (
    <SplitView
      selection={selection}
      renderDetail={id => <DocumentDetail documentId={id} />}
      placeholder={
        documents.length > 0 && (
          <EmptyState
            icon="draw"
            title={t('selectTitle')}
            help={t('selectHelp')}
            action={{
              label: t('newCanvas'),
              onPress: () => navigation.navigate('Canvas'),
            }}
          />
        )
      }
    >
      <Screen
        title={t('common:destinations.Documents')}
        actions={[{ icon: 'plus', label: t('add'), onPress: addMenu.open }]}
      >
        <List
          data={documents}
          keyExtractor={record => record.id}
          renderItem={({ item }) => (
            <DocumentRow
              record={item}
              today={today}
              isSelected={item.id === selection.selectedId}
              onOpen={selection.open}
            />
          )}
          ListEmptyComponent={
            <MissingRecordsState type="documents">
              {emptyState}
            </MissingRecordsState>
          }
        />
        <ActionMenu {...addMenu.menuProps} />
        <ActionMenu {...addMenu.cameraDeniedProps} />
      </Screen>
    </SplitView>
  );
}
