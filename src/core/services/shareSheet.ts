export interface ShareRequest {
  filePaths: readonly string[];
  mimeType: string;
}

/** The operating system's share sheet. */
export interface ShareSheet {
  /** Resolves without an outcome: Android reports successful shares as cancelled. */
  shareFiles(request: ShareRequest): Promise<void>;
}
