import * as fileSystem from '@dr.pogodin/react-native-fs';

import {createFolder} from './createFolder';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readDir: jest.fn(),
  readFile: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

const fs = jest.mocked(fileSystem);
const folder = createFolder('streets');

function entry(name: string, size: number, isFile: boolean) {
  return {name, size, isFile: () => isFile} as fileSystem.ReadDirResItemT;
}

beforeEach(() => jest.resetAllMocks());

it('lists files with their sizes, and no folders', async () => {
  fs.readDir.mockResolvedValue([entry('a', 12, true), entry('b', 64, false)]);

  expect(await folder.list()).toEqual([{name: 'a', bytes: 12}]);
});

it('makes the folder, out of iCloud, on a fresh install', async () => {
  fs.readDir.mockResolvedValue([]);

  await folder.list();

  expect(fs.mkdir).toHaveBeenCalledWith('/documents/streets', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

it('writes once the folder can be made, after an earlier failure', async () => {
  fs.mkdir.mockRejectedValueOnce(new Error('Disk full'));
  await expect(folder.write('a', 'lost')).rejects.toThrow('Disk full');

  await folder.write('a', 'Café');

  expect(fs.writeFile.mock.calls).toEqual([
    ['/documents/streets/a', 'Q2Fmw6k=', 'base64'],
  ]);
});

it('reads a file of the folder as UTF-8', async () => {
  fs.readFile.mockResolvedValue('Q2Fmw6k=');

  expect(await folder.read('a')).toBe('Café');
  expect(fs.readFile).toHaveBeenCalledWith('/documents/streets/a', 'base64');
});

it('moves a file within the folder', async () => {
  await folder.move('a', 'b');

  expect(fs.moveFile).toHaveBeenCalledWith(
    '/documents/streets/a',
    '/documents/streets/b',
  );
});

it('does not mind removing a missing file', async () => {
  fs.unlink.mockRejectedValue(new Error('File does not exist'));
  fs.exists.mockResolvedValue(false);

  await expect(folder.remove('a')).resolves.toBeUndefined();
});

it('rejects when a file survives its removal', async () => {
  fs.unlink.mockRejectedValue(new Error('Read-only'));
  fs.exists.mockResolvedValue(true);

  await expect(folder.remove('a')).rejects.toThrow('Read-only');
});
