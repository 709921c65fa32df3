import {
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

import type { ApplianceMemory } from './applianceMemory.ts';

export function readStateFile(filePath: string): ApplianceMemory[] {
  return existsSync(filePath) ? JSON.parse(readFileSync(filePath, 'utf8')) : [];
}

/** Synchronous and atomic: a sequence number is on disk before it is sent. */
export function writeStateFile(filePath: string, memories: ApplianceMemory[]) {
  const temporaryPath = `${filePath}.tmp`;
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(temporaryPath, JSON.stringify(memories));
  renameSync(temporaryPath, filePath);
}
