import 'fake-indexeddb/auto';

import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';

import { createFakeFileSystem } from '../../../../dev/fileSystem.fake';
import { createNodeFileSystem } from '../../../../dev/nodeFileSystem';
import { openPreviewFileSystem } from '../../../../dev/preview/previewFileSystem';
import { type FileSystem, forEachFileChunk } from '../fileSystem';

const rootDirectory = mkdtempSync(`${tmpdir()}/tactus-files-`);
afterAll(() => rmSync(rootDirectory, { recursive: true }));

let instanceCount = 0;
const createName = () => `contract-${(instanceCount += 1)}`;
const openPreview = (name: string) =>
  openPreviewFileSystem({ library: { name, createBeats: () => [] } });

const IMPLEMENTATIONS: [string, () => FileSystem | Promise<FileSystem>][] = [
  ['the fake', createFakeFileSystem],
  ["the preview's", () => openPreview(createName())],
  ["Node's", () => createNodeFileSystem(`${rootDirectory}/${createName()}`)],
];

describe.each(IMPLEMENTATIONS)('%s file system', (_, createFileSystem) => {
  let fileSystem: FileSystem;
  let directory: string;
  let path: string;
  const readRange = async (filePath: string, offset = 0, byteCount = 99) => [
    ...(await fileSystem.readFileRange(filePath, offset, byteCount)),
  ];

  beforeEach(async () => {
    fileSystem = await createFileSystem();
    directory = `${fileSystem.documentDirectory}/a/b`;
    path = `${directory}/file`;
    await fileSystem.createDirectory(directory);
    await fileSystem.appendFile(path, Uint8Array.of(97, 98));
    await fileSystem.appendFile(path, Uint8Array.of(99));
  });

  it.each([
    [0, 3, [97, 98, 99]],
    [1, 1, [98]],
    [2, 5, [99]],
    [3, 5, []],
    [1, 0, []],
  ])('reads offset %d, byteCount %d as %j', async (offset, count, expected) => {
    expect(await readRange(path, offset, count)).toEqual(expected);
  });

  it('reports the size of a file', async () => {
    expect(await fileSystem.getFileByteCount(path)).toBe(3);
  });

  it('hashes "abc" to the FIPS 180 test vector', async () => {
    expect(await fileSystem.getFileSha256(path)).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  });

  it('moves a file between the two directories', async () => {
    const destinationPath = `${fileSystem.cacheDirectory}/moved`;
    await fileSystem.moveFile(path, destinationPath);

    expect(await readRange(destinationPath)).toEqual([97, 98, 99]);
    expect(await fileSystem.hasPath(path)).toBe(false);
  });

  it('lists a file until it is removed', async () => {
    expect(await fileSystem.listDirectory(directory)).toEqual(['file']);
    await fileSystem.removeFile(path);
    expect(await fileSystem.listDirectory(directory)).toEqual([]);
  });

  it('removes a directory with its contents', async () => {
    await fileSystem.removeDirectory(`${fileSystem.documentDirectory}/a`);

    expect(await fileSystem.hasPath(path)).toBe(false);
  });

  it.each([
    'getFileByteCount',
    'getFileSha256',
    'listDirectory',
    'removeDirectory',
    'removeFile',
  ] as const)('rejects %s of a missing path', async method => {
    await expect(fileSystem[method](`${path}2`)).rejects.toThrow('ENOENT');
  });

  it('reads a file in chunks', async () => {
    await fileSystem.appendFile(path, new Uint8Array(65536));
    const chunkLengths: number[] = [];
    await forEachFileChunk(fileSystem, path, chunk => {
      chunkLengths.push(chunk.length);
    });

    expect(chunkLengths).toEqual([65536, 3]);
  });
});

it('keeps only the documents of the preview across a reload', async () => {
  const before = await openPreview('reload');
  for (const path of ['/cache/a', '/cache/b', '/documents/c']) {
    await before.appendFile(path, Uint8Array.of(200));
  }
  await before.moveFile('/cache/a', '/documents/a');
  await before.removeFile('/documents/c');
  const after = await openPreview('reload');

  expect(after.listFiles()).toEqual(['/documents/a']);
  expect([...after.readFile('/documents/a')]).toEqual([200]);
});
