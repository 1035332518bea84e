import {readFileSync} from 'node:fs';
import {gunzipSync} from 'node:zlib';

/** A saved reply to the street query, gzipped if its name ends in .gz. */
export function readTownFile(path: string): string {
  const bytes = readFileSync(path);
  return (path.endsWith('.gz') ? gunzipSync(bytes) : bytes).toString('utf8');
}
