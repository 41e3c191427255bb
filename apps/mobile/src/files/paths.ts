export const FILE_SCHEME = 'file://';

/** react-native-blob-util takes unencoded paths; the other libraries take encoded URIs. */
export function toPath(uri: string): string {
  return uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri;
}

export function toFileUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

/** Lower case with its dot, or an empty string. */
export function getExtension(name: string): string {
  return /\.[a-z\d]{1,5}$/.exec(name.toLowerCase())?.[0] ?? '';
}

/** Replaces the characters that would end a path segment or a quoted multipart file name. */
export function sanitizeFileName(name: string): string {
  return name.replace(/["/\\\r\n]/g, '_');
}

const MIME_TYPE_BY_EXTENSION: Record<string, string> = {
  '.pdf': 'application/pdf',
  '.jpg': 'image/jpeg',
  '.jpeg': 'image/jpeg',
  '.png': 'image/png',
  '.heic': 'image/heic',
  '.zip': 'application/zip',
};

export function getMimeType(name: string): string {
  return MIME_TYPE_BY_EXTENSION[getExtension(name)] ?? 'application/octet-stream';
}
