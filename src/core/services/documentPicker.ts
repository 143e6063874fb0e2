export interface DocumentSource {
  uri: string;
  /** Unknown for a document that another app opened here, and from some providers. */
  byteCount?: number;
}

export interface PickedDocument extends DocumentSource {
  /** As the user sees it. It is text, never a path. */
  name: string;
}

export type DocumentType = 'audio' | 'any';

/** The operating system's file chooser. */
export interface DocumentPicker {
  /** Resolves with `undefined` when the user cancels. */
  pickDocument(type: DocumentType): Promise<PickedDocument | undefined>;
  /**
   * Stores a picked document, or one that another app opened here, at
   * `destinationPath` in an existing directory. Call it once for each `uri`:
   * iOS moves the app's temporary copy.
   */
  copyDocument(uri: string, destinationPath: string): Promise<void>;
}
