export interface PhotoCache {
  /** Deletes the copies that the camera, the picker and the manipulator leave in the cache. */
  clearCachedPhotos(): void;
}
