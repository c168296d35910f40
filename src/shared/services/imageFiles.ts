export interface ImageDownload {
  url: string;
  headers: Record<string, string>;
  name: string;
  signal: AbortSignal;
  onProgress(received: number, total: number | null): void;
}

export interface DownloadResult {
  status: number;
  contentType: string;
  /** The size that the server announced, if it did. */
  expectedBytes: number | null;
  bytes: number;
}

export interface ImageFolder {
  /**
   * Writes the answer's body to the named file, whatever its status, and makes the folder if need
   * be. It follows no redirect, and neither sends nor keeps a cookie.
   */
  download(job: ImageDownload): Promise<DownloadResult>;
  list(): Promise<{ name: string; bytes: number }[]>;
  /** An address that `<Image>` can show. */
  uri(name: string): Promise<string>;
  /** Replaces any file that has the new name. */
  rename(from: string, to: string): Promise<void>;
  /** A file that is not there counts as removed. */
  remove(name: string): Promise<void>;
}

/** Downloaded images, in one folder for each profile. */
export interface ImageFiles {
  folder(name: string): ImageFolder;
  folders(): Promise<string[]>;
  /** A folder that is not there counts as removed. */
  removeFolder(name: string): Promise<void>;
}
