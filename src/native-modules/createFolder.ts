import {
  DocumentDirectoryPath,
  exists,
  moveFile,
  readDir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {utf8fromString, utf8toString} from '@exodus/bytes/utf8.js';

import type {Folder} from '@/ports/Folder';

import {makePrivateFolder} from './makePrivateFolder';

export function createFolder(folderName: string): Folder {
  const folder = `${DocumentDirectoryPath}/${folderName}`;
  const pathOf = (name: string): string => `${folder}/${name}`;

  return {
    async list() {
      await makePrivateFolder(folder);
      const entries = await readDir(folder);
      return entries
        .filter(entry => entry.isFile())
        .map(({name, size}) => ({name, bytes: size}));
    },
    // The library's own UTF-8 mode is slow enough to stall the finger on a large file.
    read: async name =>
      utf8toString(fromBase64(await readFile(pathOf(name), 'base64'))),
    async write(name, text) {
      await makePrivateFolder(folder);
      await writeFile(pathOf(name), toBase64(utf8fromString(text)), 'base64');
    },
    move: (from, to) => moveFile(pathOf(from), pathOf(to)),
    async remove(name) {
      try {
        await unlink(pathOf(name));
      } catch (error) {
        // `unlink` rejects a missing file too.
        if (await exists(pathOf(name))) {
          throw error;
        }
      }
    },
  };
}
