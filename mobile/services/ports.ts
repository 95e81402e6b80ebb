// What the services need from a device. services/device provides it on phones and the web; tests provide it in Node.

export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the store uses. */
export interface SqlConnection {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
}

export interface StoredFile {
  path: string;
  bytes: number;
}

/** Durable files. Paths are relative to the app's document folder, use `/`, and their folders are made as needed. */
export interface FileStore {
  /** Takes over a temporary file, such as `ImageProcessor` makes. Resolves once it is whole in its new place. */
  adopt(temporaryUri: string, path: string): Promise<StoredFile>;
  write(path: string, content: Uint8Array): Promise<void>;
  copy(fromPath: string, toPath: string): Promise<void>;
  /** A file that is already gone is no error. */
  remove(path: string): Promise<void>;
  /** The files directly in a folder; none when the folder doesn't exist. */
  list(folder: string): Promise<StoredFile[]>;
  /** Something that `FormData` can upload, or null when the file is missing. */
  uploadable(path: string): Promise<Blob | null>;
  /** Null when the file is missing. */
  readBase64(path: string): Promise<string | null>;
  /** An address that an image view or `ImageProcessor` can load, or null when the file is missing. */
  uri(path: string): Promise<string | null>;
  /** Null when the platform doesn't say. */
  freeBytes(): Promise<number | null>;
}

export interface ImageSize {
  longEdge: number;
  quality: number;
}

export interface ImageProcessor {
  /**
   * Decodes an image once and saves a temporary JPEG for each size, largest first: upright, without EXIF, never
   * enlarged. Rejects when the source is no image.
   */
  resize(sourceUri: string, sizes: readonly ImageSize[]): Promise<string[]>;
}

export interface KeyValueStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export type Connection = 'offline' | 'cellular' | 'unmetered';

/** A value of the device that can change at any time. */
export interface Watched<Value> {
  current(): Value;
  /** Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}

export interface Clock {
  now(): Date;
  /** Returns the function that cancels. */
  after(milliseconds: number, callback: () => void): () => void;
}

export interface Device {
  sql: SqlConnection;
  files: FileStore;
  images: ImageProcessor;
  /** For tokens. Keys hold only letters, digits and `._-`. Any call may throw. */
  secrets: KeyValueStore;
  /** For the cached session and the settings. On the web a kill can lose its latest write. */
  preferences: KeyValueStore;
  connection: Watched<Connection>;
  inFront: Watched<boolean>;
  clock: Clock;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  newId(): string;
  /** The server's address, without a closing slash. */
  apiUrl: string;
}
