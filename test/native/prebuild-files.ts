import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export function resolvePrebuildPath(...segments: string[]) {
  return path.join(process.env.PREBUILD_DIRECTORY, ...segments);
}

export function readPrebuildFile(...segments: string[]) {
  return readFileSync(resolvePrebuildPath(...segments), 'utf8');
}

export function listPrebuildFiles(directory: string) {
  return readdirSync(resolvePrebuildPath(directory));
}
