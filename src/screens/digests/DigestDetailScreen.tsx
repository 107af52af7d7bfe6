import type { StackScreenProps } from '../../navigation';
import { DigestDetail } from './DigestDetail';

export function DigestDetailScreen({
  route,
}: StackScreenProps<'DigestDetail'>) {
  return <DigestDetail digestId={route.params.digestId} />;
}
