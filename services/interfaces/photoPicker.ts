export interface PhotoPicker {
  /** Resolves with the URI of a cached copy, or null if the user cancels. */
  pickPhoto(): Promise<string | null>;
}
