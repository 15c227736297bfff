/** The files that `npm run data` writes to assets/data. */
export const BOUNDARIES_FILE_NAME = 'boundaries.topojson';
export const SHELTERS_FILE_NAME = 'shelters.bin';

export interface ReadableFile {
  text(): Promise<string>;
  arrayBuffer(): Promise<ArrayBuffer>;
}

/** Stored files are left out of backups, and hold only what can be downloaded again. */
export interface FileService {
  /** Null when the build was made without the file. */
  openBundledFile(name: string): Promise<ReadableFile | null>;
  /** Null when the app has not written the file, or iOS has deleted it to free storage. */
  openStoredFile(name: string): Promise<ReadableFile | null>;
  /** Replaces the file whole; an interrupted write leaves the previous one. */
  writeStoredFile(name: string, content: string | Uint8Array<ArrayBuffer>): Promise<void>;
  deleteStoredFile(name: string): Promise<void>;
}
