import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  Screen,
  Skeleton,
  useScreenFrame,
  type IconName,
} from '../../components';
import { useIsRecordLoaded, type TableName } from '../../store';
import { MissingRecordsState } from './MissingRecordsState';

type Props = { type: TableName; id: string; icon: IconName; title: string };

/** In place of a detail screen whose record is loading, not downloaded yet, or deleted. */
export function MissingRecordScreen({ type, id, icon, title }: Props) {
  const { t } = useTranslation();
  const { close } = useScreenFrame();
  const isLoaded = useIsRecordLoaded(type, id);
  return (
    <Screen title="" isInset>
      {isLoaded ? (
        <MissingRecordsState type={type} skeletonLeading="none">
          <EmptyState
            icon={icon}
            title={title}
            help={t('missingRecordHelp')}
            action={{ label: t('goBack'), onPress: close }}
          />
        </MissingRecordsState>
      ) : (
        <Skeleton leading="none" />
      )}
    </Screen>
  );
}
