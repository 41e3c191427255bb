// Regenerates the API client from server/openapi.json, and fails if that changes a file.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

const CLIENT_DIRECTORY = 'libs/api-client/src/generated';

function readClientFiles() {
  return readdirSync(CLIENT_DIRECTORY).map((name) => ({
    name,
    content: readFileSync(path.join(CLIENT_DIRECTORY, name), 'utf8'),
  }));
}

const previousFiles = readClientFiles();
execFileSync('npx', ['orval'], { stdio: 'inherit' });

if (!isDeepStrictEqual(readClientFiles(), previousFiles)) {
  console.error(`${CLIENT_DIRECTORY} differed from server/openapi.json. Commit the new files.`);
  process.exitCode = 1;
}
