import { Asset } from "expo-asset";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { Unzip } from "fflate";

const CHUNK_SIZE_BYTES = 128 * 1024;
const COMPLETION_MARKER_NAME = "complete";

const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve, 0));

const writeEntry = (entry, outputDirectory) => {
  const file = new File(outputDirectory, entry.name);
  file.create({ intermediates: true });
  const handle = file.open();
  entry.ondata = (error, bytes, isFinal) => {
    if (error) {
      throw error;
    }
    handle.writeBytes(bytes);
    if (isFinal) {
      handle.close();
    }
  };
  entry.start();
};

/** Streams the archive in small chunks, so that memory use stays constant and the app stays responsive. */
const extractArchive = async (archiveFile, outputDirectory) => {
  const unzip = new Unzip((entry) => writeEntry(entry, outputDirectory));
  const handle = archiveFile.open(FileMode.ReadOnly);
  try {
    while (handle.offset < handle.size) {
      const chunk = handle.readBytes(CHUNK_SIZE_BYTES);
      unzip.push(chunk, handle.offset >= handle.size);
      await yieldToEventLoop();
    }
  } finally {
    handle.close();
  }
};

/**
 * Creates the service that provides the bundled tiles. `archiveModule` is the imported `tiles.zip`.
 * Tiles go to the cache directory, which is not backed up; if the system clears it they are extracted again.
 */
export const createTileService = ({ archiveModule, manifest }) => ({
  /** Resolves to the manifest plus `urlTemplate`, after extracting the archive if this version is not yet on disk. */
  loadTileSource: async () => {
    const rootDirectory = new Directory(Paths.cache, "map-tiles");
    const versionDirectory = new Directory(rootDirectory, manifest.version);
    const completionMarker = new File(versionDirectory, COMPLETION_MARKER_NAME);

    if (!completionMarker.exists) {
      if (rootDirectory.exists) {
        rootDirectory.delete();
      }
      const archive = await Asset.fromModule(archiveModule).downloadAsync();
      await extractArchive(new File(archive.localUri), versionDirectory);
      completionMarker.create();
    }
    return { ...manifest, urlTemplate: `${versionDirectory.uri.replace(/\/$/, "")}/{z}/{x}/{y}.png` };
  },
});
