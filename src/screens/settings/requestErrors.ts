import { hasErrorCode } from '../../api';
import { showToast } from '../../components';
import { i18n } from '../../i18n';

export function describeRequestError(error: unknown): string {
  const key = hasErrorCode(error, 'unreachable') ? 'unreachable' : 'other';
  return i18n.t(`account:errors.${key}`);
}

export function showRequestError(error: unknown) {
  showToast({ message: describeRequestError(error), isError: true });
}
