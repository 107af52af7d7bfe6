import {
  isRejection,
  type ApiClient,
  type LimitKind,
  type Route,
} from '../api';
import { getTypedText, hasTarget, isTextEdit, type Mutation } from './mutation';
import type { Outbox } from './outbox';

interface Options {
  api: ApiClient;
  outbox: Outbox;
  canRun: () => boolean;
  onLimitReached: (limit: LimitKind) => void;
}

/** Whether dropping `mutation`, whose record is deleted, would lose text that the user still expects. */
function holdsOnlyCopyOfText(mutation: Mutation, outbox: Outbox) {
  const isSuperseded = outbox
    .getMutations()
    .filter(other => hasTarget(other, mutation.target))
    .some(
      other =>
        other.request.route.startsWith('DELETE') ||
        (other.sequence > mutation.sequence && isTextEdit(other)),
    );
  return isTextEdit(mutation) && !isSuperseded && getTypedText(mutation) !== '';
}

async function pushMutation(mutation: Mutation, options: Options) {
  const { api, outbox, onLimitReached } = options;
  const { request } = mutation;
  try {
    await api.send<Route>(request);
    outbox.acknowledge(mutation);
  } catch (error) {
    if (!isRejection(error)) {
      throw error;
    }
    const isAlreadyAbsent =
      error.code === 'not_found' && request.route.startsWith('DELETE');
    const isObsolete =
      error.code === 'deleted' && !holdsOnlyCopyOfText(mutation, outbox);
    if (isObsolete || isAlreadyAbsent) {
      outbox.acknowledge(mutation);
    } else if (error.limit) {
      outbox.discard(mutation);
      onLimitReached(error.limit);
    } else {
      outbox.reject(mutation, error.code);
    }
  }
}

/** Sends the outbox in order. A transient failure rejects and leaves the mutation first in line. */
export async function pushMutations(options: Options) {
  while (options.canRun()) {
    const mutation = options.outbox.takeNext();
    if (!mutation) {
      return;
    }
    await pushMutation(mutation, options);
  }
}
