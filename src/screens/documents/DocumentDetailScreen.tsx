import type { StackScreenProps } from '../../navigation';
import { DocumentDetail } from './DocumentDetail';

export function DocumentDetailScreen({
  route,
}: StackScreenProps<'DocumentDetail'>) {
  const { documentId } = route.params;
  return <DocumentDetail key={documentId} documentId={documentId} />;
}
