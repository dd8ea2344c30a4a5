import { Asset } from "expo-asset";
import { Directory, File, Paths } from "expo-file-system";
import { zipSync } from "fflate";

import { createTileService } from "../../app/services/tileService";

jest.mock("expo-asset", () => ({ Asset: { fromModule: jest.fn() } }));

// Larger than one read, so that the entry spans several chunks.
const LARGE_TILE = Uint8Array.from({ length: 300_000 }, (_, index) => index % 251);
const SMALL_TILE = Uint8Array.from([1, 2, 3]);
const ARCHIVE = zipSync({ "16/5/7.png": LARGE_TILE, "12/1/2.png": SMALL_TILE }, { level: 0 });

const bundleArchive = (bytes) => {
  const file = new File(Paths.cache, "tiles.zip");
  file.create({ overwrite: true });
  file.write(bytes);
  Asset.fromModule.mockClear().mockReturnValue({ downloadAsync: async () => ({ localUri: file.uri }) });
};

const loadVersion = (version) => createTileService({ archiveModule: 1, manifest: { version } }).loadTileSource();

const getTileFile = ({ urlTemplate }, tilePath) => new File(urlTemplate.replace("{z}/{x}/{y}", tilePath));

beforeEach(() => {
  // The extraction yields to the event loop through a timer after each chunk.
  jest.useRealTimers();
  const directory = new Directory(Paths.cache, "map-tiles");
  if (directory.exists) directory.delete();
  bundleArchive(ARCHIVE);
});

test("extracts each tile to the path of the URL template", async () => {
  const tileSource = await loadVersion("v1");

  expect(await getTileFile(tileSource, "16/5/7").bytes()).toEqual(LARGE_TILE);
  expect(await getTileFile(tileSource, "12/1/2").bytes()).toEqual(SMALL_TILE);
});

test("extracts a version only once", async () => {
  await loadVersion("v1");

  await loadVersion("v1");

  expect(Asset.fromModule).toHaveBeenCalledTimes(1);
});

test("deletes the tiles of the previous version", async () => {
  const previousSource = await loadVersion("v1");

  await loadVersion("v2");

  expect(getTileFile(previousSource, "12/1/2").exists).toBe(false);
});

test("extracts again after an extraction that failed", async () => {
  bundleArchive(ARCHIVE.slice(0, 200_000));
  await expect(loadVersion("v1")).rejects.toThrow();
  bundleArchive(ARCHIVE);

  const tileSource = await loadVersion("v1");

  expect(await getTileFile(tileSource, "12/1/2").bytes()).toEqual(SMALL_TILE);
});
