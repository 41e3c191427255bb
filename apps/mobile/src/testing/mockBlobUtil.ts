import { DeviceEventEmitter } from 'react-native';
import type {
  FetchBlobResponse,
  FS,
  ReactNativeBlobUtil,
  ReactNativeBlobUtilConfig,
  StatefulPromise,
} from 'react-native-blob-util';

import { getBaseName, getParentPath } from '../files/paths';

/** File contents by unencoded path. */
export const files = new Map<string, string>();
const directories = new Set<string>();

export function resetFileSystem(): void {
  files.clear();
  directories.clear();
  directories.add('/cache').add('/documents');
}

function listPaths(): string[] {
  return [...files.keys(), ...directories];
}

function readFile(path: string): string {
  const content = files.get(path);
  if (content === undefined) throw new Error(`ENOENT: ${path}`);
  return content;
}

export function writeFile(path: string, content: string): void {
  addDirectory(getParentPath(path));
  files.set(path, content);
}

function addDirectory(path: string): void {
  for (let current = path; current; current = getParentPath(current)) directories.add(current);
}

function copyFile(sourcePath: string, destinationPath: string): void {
  if (files.has(destinationPath)) throw new Error(`EEXIST: ${destinationPath}`);
  if (!directories.has(getParentPath(destinationPath))) {
    throw new Error(`ENOENT: ${destinationPath}`);
  }
  files.set(destinationPath, readFile(sourcePath));
}

/** Where the platforms differ, each method rejects as the stricter one does. */
export const fs = {
  dirs: { CacheDir: '/cache', DocumentDir: '/documents' } as FS['dirs'],
  df: jest.fn<ReturnType<FS['df']>, []>(),
  exists: async (path) => listPaths().includes(path),
  isDir: async (path) => directories.has(path),
  hash: async (path, algorithm) => `${algorithm}(${readFile(path)})`,
  readFile: async (path) => readFile(path),
  writeFile: async (path, data) => writeFile(path, String(data)),
  async ls(path) {
    if (!directories.has(path)) throw new Error(`ENOENT: ${path}`);
    return listPaths()
      .filter((entry) => getParentPath(entry) === path)
      .map(getBaseName);
  },
  async mkdir(path) {
    if (directories.has(path)) throw new Error(`EEXIST: ${path}`);
    addDirectory(path);
  },
  async mv(sourcePath, destinationPath) {
    copyFile(sourcePath, destinationPath);
    return files.delete(sourcePath);
  },
  async stat(path) {
    const size = readFile(path).length;
    return { path, size, filename: getBaseName(path), type: 'file', lastModified: 0 };
  },
  async unlink(path) {
    if (!listPaths().includes(path)) throw new Error(`ENOENT: ${path}`);
    for (const entry of listPaths().filter((entry) => `${entry}/`.startsWith(`${path}/`))) {
      files.delete(entry);
      directories.delete(entry);
    }
  },
} satisfies Partial<FS>;

export const PROGRESS_EVENT = 'ReactNativeBlobUtilProgress';

type FetchArguments = Parameters<ReactNativeBlobUtil['fetch']>;

export interface MockTask {
  options: ReactNativeBlobUtilConfig;
  request: FetchArguments;
  reportProgress(transferredBytes: number, totalBytes: number): void;
  respond(status: number, body: string): void;
  fail(error: Error): void;
}

/** Called for each request once its listeners are attached. */
export const handleTask = jest.fn<void, [MockTask]>();

function startTask(options: ReactNativeBlobUtilConfig, request: FetchArguments): unknown {
  const task = { options, request } as MockTask;
  // As in the library, this listener outlives the request.
  DeviceEventEmitter.addListener(PROGRESS_EVENT, () => undefined);
  const promise = new Promise<Partial<FetchBlobResponse>>((resolve, reject) => {
    task.fail = reject;
    task.respond = (status, body) => {
      if (options.path) writeFile(options.path, body);
      resolve({ info: () => ({ status }) as FetchBlobResponse['respInfo'], text: () => body });
    };
  });
  function setProgressListener(listener: MockTask['reportProgress']): unknown {
    task.reportProgress = listener;
    return promise;
  }
  void Promise.resolve().then(() => handleTask(task));
  return Object.assign(promise, {
    progress: setProgressListener,
    uploadProgress: setProgressListener,
    cancel: () => task.fail(new Error('canceled')),
  } satisfies Partial<Record<keyof StatefulPromise<FetchBlobResponse>, unknown>>);
}

export default {
  fs,
  wrap: (path: string): string => `ReactNativeBlobUtil-file://${path}`,
  config: (options: ReactNativeBlobUtilConfig): object => ({
    fetch: (...request: FetchArguments) => startTask(options, request),
  }),
};
