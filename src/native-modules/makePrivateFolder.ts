import {mkdir} from '@dr.pogodin/react-native-fs';

/** Makes the folder if it is missing, and keeps it out of iCloud backups. */
export function makePrivateFolder(path: string): Promise<void> {
  return mkdir(path, {NSURLIsExcludedFromBackupKey: true});
}
