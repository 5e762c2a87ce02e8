export interface PhotoLibrary {
  /** Adds local files to the phone's own library. Resolves false if permission is refused. */
  savePhotos(uris: string[]): Promise<boolean>;
}
