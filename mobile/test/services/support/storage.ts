import Sqlite from 'better-sqlite3';

import type { FileStore, ImageProcessor, KeyValueStore, SqlConnection } from '../../../services/ports';

const WRITES = /^\s*(INSERT|REPLACE|UPDATE|DELETE)/;

export class TestKeyValues {
  readonly values = new Map<string, string>();
  /** While true, every call throws. */
  broken = false;

  readonly port: KeyValueStore = {
    get: async (key) => this.usable().get(key) ?? null,
    set: async (key, value) => void this.usable().set(key, value),
    remove: async (key) => void this.usable().delete(key),
  };

  private usable() {
    if (this.broken) throw new Error('The store is unavailable.');
    return this.values;
  }
}

/** What outlives the app: a real SQLite database and the files, both held in memory. */
export class TestDisk {
  readonly database = new Sqlite(':memory:');
  /** The document folder, by relative path. */
  readonly documents = new Map<string, Buffer>();
  /** The cache folder, by URI. The system may empty it. */
  readonly cache = new Map<string, Buffer>();
  /** While true, every write to the database or to a file fails. */
  full = false;
  private readonly statements = new Map<string, Sqlite.Statement>();
  private temporaries = 0;

  constructor() {
    this.database.pragma('foreign_keys = ON');
  }

  readonly sql: SqlConnection = {
    execAsync: async (source) => void this.database.exec(source),
    runAsync: async (source, params) => this.prepare(source).run(params),
    getAllAsync: async <Row>(source, params) => this.prepare(source).all(params) as Row[],
  };

  readonly files: FileStore = {
    adopt: async (uri, path) => {
      const { length: bytes } = this.put(path, this.cache.get(uri));
      this.cache.delete(uri);
      return { path, bytes };
    },
    write: async (path, content) => void this.put(path, Buffer.from(content)),
    copy: async (from, to) => void this.put(to, this.documents.get(from)),
    remove: async (path) => void this.documents.delete(path),
    list: async (folder) =>
      [...this.documents]
        .filter(([path]) => path.slice(0, path.lastIndexOf('/')) === folder)
        .map(([path, content]) => ({ path, bytes: content.length })),
    uploadable: async (path) =>
      this.documents.has(path) ? new Blob([this.documents.get(path)], { type: 'image/jpeg' }) : null,
    readBase64: async (path) => this.documents.get(path)?.toString('base64') ?? null,
    uri: async (path) => (this.documents.has(path) ? `documents:${path}` : null),
    freeBytes: async () => (this.full ? 0 : 8_000_000_000),
  };

  /** Passes a JPEG's bytes through unchanged, so that a test can follow them to the server. */
  readonly images: ImageProcessor = {
    resize: async (uri, sizes) => {
      const source = this.cache.get(uri) ?? this.documents.get(uri.replace('documents:', ''));
      if (source?.[0] !== 0xff) throw new Error('That is no image.');
      this.needRoom();
      return sizes.map(() => this.addTemporary(source));
    },
  };

  addTemporary(content: Buffer) {
    const uri = `cache:${++this.temporaries}`;
    this.cache.set(uri, content);
    return uri;
  }

  /** What SQLite does after a kill, and on a full disk. */
  rollBack() {
    if (this.database.inTransaction) this.database.exec('ROLLBACK');
  }

  private needRoom() {
    if (this.full) throw new Error('No space left on device.');
  }

  private put(path: string, content: Buffer | undefined) {
    this.needRoom();
    if (!content) throw new Error(`The source of ${path} is missing.`);
    this.documents.set(path, content);
    return content;
  }

  private prepare(source: string) {
    if (this.full && WRITES.test(source)) {
      this.rollBack();
      this.needRoom();
    }
    if (!this.statements.has(source)) this.statements.set(source, this.database.prepare(source));
    return this.statements.get(source);
  }
}
