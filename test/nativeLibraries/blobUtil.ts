/** react-native-blob-util in memory, with the rejections that its native code has. */
const contents = new Map<string, string>();
const directories = new Set<string>();

export interface SentRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  body?: string;
}

type Responder = (
  request: SentRequest,
) => Promise<{ status: number; body: string }>;

export const respond = jest.fn<ReturnType<Responder>, Parameters<Responder>>();

const getParent = (path: string) => path.slice(0, path.lastIndexOf('/'));
const listPaths = () => [...contents.keys(), ...directories];

function readFile(path: string) {
  const content = contents.get(path);
  if (content === undefined) {
    throw new Error(`ENOENT: ${path}`);
  }
  return content;
}

function addDirectory(path: string) {
  if (path) {
    directories.add(path);
    addDirectory(getParent(path));
  }
}

function writeNewFile(path: string, content: string) {
  if (!directories.has(getParent(path)) || contents.has(path)) {
    throw new Error(`Cannot create ${path}`);
  }
  contents.set(path, content);
}

export function putFile(path: string, content: string) {
  addDirectory(getParent(path));
  contents.set(path, content);
}

export const getFiles = () => Object.fromEntries(contents);

export function resetBlobUtil() {
  contents.clear();
  directories.clear();
  respond.mockReset();
}

export const fs = {
  dirs: { DocumentDir: '/documents', CacheDir: '/cache' },
  exists: async (path: string) => listPaths().includes(path),
  isDir: async (path: string) => directories.has(path),
  stat: async (path: string) => ({ size: String(readFile(path).length) }),
  readFile: async (path: string) => readFile(path),
  writeFile: async (path: string, text: string) => putFile(path, text),
  appendFile: async (path: string, data: string, encoding: string) =>
    putFile(
      path,
      readFile(path) + (encoding === 'uri' ? readFile(data) : data),
    ),
  cp: async (source: string, path: string) =>
    writeNewFile(path, readFile(source)),
  async mv(source: string, path: string) {
    writeNewFile(path, readFile(source));
    contents.delete(source);
  },
  async mkdir(path: string) {
    if (directories.has(path)) {
      throw new Error(`EEXIST: ${path}`);
    }
    addDirectory(path);
  },
  ls: async (directory: string) =>
    listPaths()
      .filter(path => getParent(path) === directory)
      .map(path => path.slice(directory.length + 1)),
  async unlink(root: string) {
    for (const path of listPaths()) {
      if (path === root || path.startsWith(`${root}/`)) {
        contents.delete(path);
        directories.delete(path);
      }
    }
  },
};

type ProgressListener = (byteCount: number, totalByteCount: number) => void;

function createFetch(responsePath?: string) {
  return (
    method: string,
    url: string,
    headers: Record<string, string>,
    bodyPath?: string,
  ) => {
    const body = bodyPath && readFile(bodyPath);
    let cancel = () => {};
    const response = new Promise((resolve, reject) => {
      cancel = () => reject(new Error('canceled'));
      respond({ method, url, headers, body }).then(result => {
        // The library writes the response to the path whatever its status.
        if (responsePath) {
          putFile(responsePath, result.body);
        }
        resolve({ info: () => result, text: () => result.body });
      }, reject);
    });
    const task = Object.assign(response, {
      cancel,
      progress: () => task,
      uploadProgress(_options: object, listener: ProgressListener) {
        // A chunked request reports a total of -1.
        listener((body?.length ?? 0) / 2, -1);
        return task;
      },
    });
    return task;
  };
}

export default {
  fs,
  wrap: (path: string) => path,
  fetch: createFetch(),
  config: ({ path }: { path: string }) => ({ fetch: createFetch(path) }),
};
