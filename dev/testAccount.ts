import { v4 as createUuid, v5 as deriveUuid } from 'uuid';
import type {
  Changes,
  Entity,
  EntityKind,
  NewTask,
  Note,
  Plan,
  SignInResult,
  Task,
} from '../src/api/schema.gen';

export const TEST_LOGINS = {
  demo: 'maya@daymark.example',
  empty: 'new@daymark.example',
};

const POLL_INTERVAL_MS = 50;
const PROCESS_TIMEOUT_MS = 30_000;

async function requestJson<Result>(
  url: string,
  method: string,
  body?: unknown,
  token?: string,
): Promise<Result> {
  const isForm = body instanceof FormData;
  const response = await fetch(url, {
    method,
    headers: {
      ...(!isForm && { 'Content-Type': 'application/json' }),
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: isForm ? body : JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${url} answered ${response.status}: ${text}`);
  }
  return text === '' ? (undefined as Result) : JSON.parse(text);
}

/** The newest sign-in mail to `email` in the development server's inbox. */
export async function readSignInMail(serverUrl: string, email: string) {
  const [mail] = await requestJson<
    { code: string; link: string; token: string }[]
  >(`${serverUrl}/dev/mail?to=${encodeURIComponent(email)}`, 'GET');
  if (!mail) {
    throw new Error(`the inbox has no mail to ${email}`);
  }
  return mail;
}

/** Has a sign-in mail sent to `email`, and returns the deep link that it leads to. */
export async function requestSignInLink(
  serverUrl: string,
  email: string,
): Promise<string> {
  await requestJson(`${serverUrl}/auth/link`, 'POST', { email });
  const { token } = await readSignInMail(serverUrl, email);
  return `daymark://sign-in?token=${token}`;
}

/** Signs in to the development server as `email`, for writing test data through the public API. */
export async function openTestAccount(serverUrl: string, email: string) {
  const { token, user } = await requestJson<SignInResult>(
    `${serverUrl}/dev/sign-in`,
    'POST',
    {
      email,
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      deviceName: 'Laptop',
    },
  );
  /** Sends `body` as JSON, or as multipart when it is a FormData. Rejects unless the status is 2xx. */
  const request = <Result>(method: string, path: string, body?: unknown) =>
    requestJson<Result>(serverUrl + path, method, body, token);
  const getNoteId = (date: string) => deriveUuid(date, user.id);

  return {
    email,
    user,
    token,
    request,
    getNoteId,
    getChanges: () => request<Changes>('GET', '/changes?limit=1000'),
    setPlan: (plan: Plan) => request('POST', '/dev/plan', { email, plan }),
    createTask: (fields: Omit<NewTask, 'updatedAt'>) =>
      request<Task>('PUT', `/tasks/${createUuid()}`, {
        updatedAt: new Date(),
        ...fields,
      }),
    createEntity: (kind: EntityKind, name: string) =>
      request<Entity>('PUT', `/entities/${createUuid()}`, {
        kind,
        name,
        updatedAt: new Date(),
      }),
    saveNote: (date: string, contentHtml: string, baseHtml = '') =>
      request<Note>('PUT', `/notes/${getNoteId(date)}`, {
        date,
        contentHtml,
        baseHtml,
        updatedAt: new Date(),
        writerId: createUuid(),
        sequence: 1,
      }),
    /** Resolves when extraction has finished. */
    async processNote(date: string): Promise<Note> {
      const path = `/notes/${getNoteId(date)}`;
      const deadline = Date.now() + PROCESS_TIMEOUT_MS;
      let note = await request<Note>('POST', `${path}/process`);
      while (note.processState === 'pending' && Date.now() < deadline) {
        await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
        note = await request<Note>('GET', path);
      }
      if (note.processState !== 'done') {
        throw new Error(`note ${date} has processState ${note.processState}`);
      }
      return note;
    },
  };
}

export type TestAccount = Awaited<ReturnType<typeof openTestAccount>>;
