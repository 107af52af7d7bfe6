import type { Pomodoro, UserPatch } from '../../api';
import type { NewMutation } from '../../sync/mutation';
import { SINGLETON_ID } from '../recordTypes';

export function updateUser(fields: UserPatch): NewMutation {
  const target = { type: 'user', id: SINGLETON_ID } as const;
  return {
    request: { route: 'PATCH /me', body: fields },
    target,
    effects: [{ ...target, kind: 'patch', fields }],
  };
}

export function setPomodoro(pomodoro: Pomodoro): NewMutation {
  const target = { type: 'pomodoro', id: SINGLETON_ID } as const;
  return {
    request: { route: 'PUT /pomodoro', body: pomodoro },
    target,
    effects: [
      { ...target, kind: 'create', record: pomodoro },
      { ...target, kind: 'patch', fields: pomodoro },
    ],
  };
}
