import {
  DocumentDirectoryPath,
  exists,
  moveFile,
  readDir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';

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
    read: name => readFile(pathOf(name), 'utf8'),
    async write(name, text) {
      await makePrivateFolder(folder);
      await writeFile(pathOf(name), text, 'utf8');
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
