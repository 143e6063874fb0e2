/** The files that other apps open in this one. */
export interface IncomingFiles {
  /**
   * `listener` also receives the file that launched the app. Its `uri` suits
   * `DocumentPicker.copyDocument`. Returns a function that removes the listener.
   */
  subscribe(listener: (uri: string) => void): () => void;
}
