import {
  CachesDirectoryPath,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {fromBase64} from '@exodus/bytes/base64.js';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import Share from 'react-native-share';

import type {FileExchange} from '@/ports/FileExchange';

const NOT_IN_FILE_NAMES = /[/\\:*?"<>|]/g;

export function createFileExchange(): FileExchange {
  return {
    async shareGpx(fileName, text) {
      const name = fileName.replace(NOT_IN_FILE_NAMES, '-');
      // Android shares only from the cache. The file stays there, because the
      // receiving app may read it after the sheet has closed.
      await writeFile(`${CachesDirectoryPath}/${name}`, text, 'utf8');
      await Share.open({
        url: `file://${encodeURI(CachesDirectoryPath)}/${encodeURIComponent(name)}`,
        type: 'application/gpx+xml',
        failOnCancel: false,
      });
    },

    async pick() {
      try {
        // Mail and chat apps give GPX all sorts of media types.
        const [file] = await pick({type: [types.allFiles]});
        return {bytes: file.size, read: () => readPicked(file.uri)};
      } catch (error) {
        if (
          isErrorWithCode(error) &&
          error.code === errorCodes.OPERATION_CANCELED
        ) {
          return null;
        }
        throw error;
      }
    },
  };
}

async function readPicked(uri: string): Promise<Uint8Array> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'picked'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }

  // react-native-fs drops the `file://` but does not percent-decode.
  const path = decodeURIComponent(copy.localUri);
  try {
    return fromBase64(await readFile(path, 'base64'));
  } finally {
    // The system clears whatever is left in the cache.
    await unlink(path).catch(() => {});
  }
}
