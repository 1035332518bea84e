import {readFile, unlink, writeFile} from '@dr.pogodin/react-native-fs';
import {keepLocalCopy, pick} from '@react-native-documents/picker';
import type {DocumentPickerResponse} from '@react-native-documents/picker';
import Share from 'react-native-share';

import {createFileExchange} from './createFileExchange';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  readFile: jest.fn(async () => '//48AA=='),
  unlink: jest.fn(async () => {}),
  writeFile: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: (error: object) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: {allFiles: '*/*'},
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

const sourceUri = 'content://downloads/7';
const exchange = createFileExchange();

async function pickAndRead() {
  const file = await exchange.pick();
  return file?.read();
}

beforeEach(() => {
  jest.clearAllMocks();
  jest
    .mocked(pick)
    .mockResolvedValue([{uri: sourceUri, size: 4} as DocumentPickerResponse]);
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([
      {status: 'success', sourceUri, localUri: 'file:///my%20cache/picked'},
    ]);
});

describe('sharing', () => {
  it('offers one GPX file from the cache, and lets the user cancel', async () => {
    await exchange.shareGpx('places.gpx', '<gpx/>');

    expect(writeFile).toHaveBeenCalledWith(
      '/cache/places.gpx',
      '<gpx/>',
      'utf8',
    );
    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///cache/places.gpx',
      type: 'application/gpx+xml',
      failOnCancel: false,
    });
  });

  it('points at the file it wrote when the name has a slash and a hash', async () => {
    await exchange.shareGpx('Bus 4/5 #2.gpx', '<gpx/>');

    expect(jest.mocked(writeFile).mock.lastCall?.[0]).toBe(
      '/cache/Bus 4-5 #2.gpx',
    );
    expect(jest.mocked(Share.open).mock.lastCall?.[0].url).toBe(
      'file:///cache/Bus%204-5%20%232.gpx',
    );
  });
});

describe('picking', () => {
  it('offers files of every type', async () => {
    await exchange.pick();

    expect(pick).toHaveBeenCalledWith({type: ['*/*']});
  });

  it('gives the size before anything is copied', async () => {
    const file = await exchange.pick();

    expect(file?.bytes).toBe(4);
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  it('gives the bytes untouched, so that UTF-16 survives', async () => {
    expect(await pickAndRead()).toEqual(Uint8Array.of(0xff, 0xfe, 0x3c, 0));
  });

  it('reads the copy at its decoded path', async () => {
    await pickAndRead();

    expect(readFile).toHaveBeenCalledWith('file:///my cache/picked', 'base64');
  });

  it('deletes the copy afterwards', async () => {
    await pickAndRead();

    expect(unlink).toHaveBeenCalledWith('file:///my cache/picked');
  });

  it('rejects when the file could not be copied', async () => {
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValue([{status: 'error', sourceUri, copyError: 'No data'}]);

    await expect(pickAndRead()).rejects.toThrow('No data');
  });

  it('gives null when the user cancels', async () => {
    jest.mocked(pick).mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await exchange.pick()).toBeNull();
  });

  it('rejects when the picker fails in any other way', async () => {
    jest.mocked(pick).mockRejectedValue({code: 'NULL_PRESENTER'});

    await expect(exchange.pick()).rejects.toEqual({code: 'NULL_PRESENTER'});
  });
});
