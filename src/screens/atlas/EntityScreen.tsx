import type { StackScreenProps } from '../../navigation';
import { EntityPage } from './EntityPage';

export function EntityScreen({ route }: StackScreenProps<'Entity'>) {
  return <EntityPage entityId={route.params.entityId} />;
}
