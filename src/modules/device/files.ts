export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

/** Can be read until the next pick. */
export interface PickedFile {
  name: string;
  /** Known before reading, so that an oversized file is refused at once. */
  sizeBytes: number;
  readText(): Promise<string>;
  readBytes(): Promise<Uint8Array>;
}

export type Outcome = 'saved' | 'shared' | 'copied' | 'cancelled';

export interface Files {
  /** Through the system's save sheet, or as a download in the browser. */
  save(file: TextFile): Promise<Outcome>;
  /** Resolves to `null` when the user picks nothing. */
  pick(): Promise<PickedFile | null>;
  /** Resolves to an empty list when the user picks nothing. */
  pickMany(): Promise<PickedFile[]>;
  /** Through the share sheet, or as a download in the browser. */
  shareFile(file: TextFile): Promise<Outcome>;
  /** Through the share sheet, or the clipboard in a browser that has none. */
  shareText(text: string): Promise<Outcome>;
}
