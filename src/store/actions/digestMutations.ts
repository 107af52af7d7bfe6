import type { Digest, NewDigest } from '../../api';
import type { NewMutation } from '../../sync/mutation';

const getTarget = (id: string) => ({ type: 'digests', id } as const);

/** Repeating the id of a failed digest queues it again. */
export function createDigest(body: NewDigest, createdAt: string): NewMutation {
  const target = getTarget(body.id);
  const fields = { processState: 'pending' } as const;
  const record: Digest = { ...body, ...fields, createdAt };
  return {
    request: { route: 'POST /digests', body },
    target,
    effects: [
      { ...target, kind: 'create', record },
      { ...target, kind: 'patch', fields },
    ],
  };
}

export function deleteDigest(id: string): NewMutation {
  return {
    request: { route: 'DELETE /digests/{id}', id },
    target: getTarget(id),
    effects: [{ ...getTarget(id), kind: 'remove' }],
  };
}
