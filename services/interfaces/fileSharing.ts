export type SharedFile = {
  fileName: string;
  mimeType: string;
  /** Produces the content in chunks, so a large archive is never whole in memory. */
  writeContent(writeChunk: (chunk: Uint8Array) => void): Promise<void>;
};

export interface FileSharing {
  /** Opens the share sheet on a temporary file, which is deleted afterwards. */
  shareFile(file: SharedFile): Promise<void>;
}
