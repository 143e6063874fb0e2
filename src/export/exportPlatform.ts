/** Paths are absolute and separated by `/`. */
export interface FileSystem {
  /** The only directory whose files Android lets the app share. */
  cacheDirectory: string;
  getFreeByteCount(): Promise<number>;
  /** Creates missing parents, and succeeds when the directory exists. */
  createDirectory(path: string): Promise<void>;
  /** The names of the directory's entries. */
  listDirectory(path: string): Promise<string[]>;
  /** Creates a missing file. Android parses `path` as a URI, so keep it ASCII. */
  appendFile(path: string, bytes: Uint8Array): Promise<void>;
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a directory with its contents. Rejects when it is missing. */
  removeDirectory(path: string): Promise<void>;
}

export interface ShareRequest {
  filePaths: readonly string[];
  mimeType: string;
}

/** The operating system's share sheet. */
export interface ShareSheet {
  /** Resolves without an outcome: Android reports successful shares as cancelled. */
  shareFiles(request: ShareRequest): Promise<void>;
}
