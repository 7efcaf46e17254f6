import { Database } from 'node-sqlite3-wasm';
import type { Sql } from '@/data/sql';
import type { SecretStore } from '@/services/sync/secretStore';

/** A real SQLite that outlives the app, as a phone's storage does. */
export class Storage {
  readonly sqlite: Database;
  /** How often the app has called in. On a phone, each call crosses into native code. */
  calls = 0;
  private connection = 0;
  private isNextCommitRefused = false;
  private lastCall = Infinity;

  /** In memory, unless it is given a file. */
  constructor(path?: string) {
    this.sqlite = new Database(path);
    // This build of SQLite has a write-ahead log only in this mode.
    this.sqlite.exec('PRAGMA locking_mode = EXCLUSIVE');
  }

  connect(): Sql {
    const mine = ++this.connection;
    const call = async <T>(work: () => T): Promise<T> => {
      // A killed app's unfinished work never goes on.
      if (mine !== this.connection || this.calls >= this.lastCall) return new Promise(() => {});
      this.calls += 1;
      return work();
    };
    return {
      execAsync: (source) => call(() => this.exec(source)),
      runAsync: (source, params) => call(() => this.sqlite.run(source, params)),
      getAllAsync: (source, params) => call(() => this.sqlite.all(source, params) as never),
      isInTransactionAsync: () => call(() => this.sqlite.inTransaction),
    };
  }

  /** The app is killed once it has made this many more calls. */
  disconnectAfter(calls: number) {
    this.lastCall = this.calls + calls;
  }

  disconnect() {
    this.lastCall = Infinity;
    this.connection += 1;
    if (this.sqlite.inTransaction) this.sqlite.exec('ROLLBACK');
  }

  refuseWrites() {
    this.sqlite.exec('PRAGMA query_only = ON');
  }

  refuseNextCommit() {
    this.isNextCommitRefused = true;
  }

  acceptWrites() {
    this.sqlite.exec('PRAGMA query_only = OFF');
  }

  rows(table: string) {
    return this.sqlite.all(`SELECT * FROM ${table}`);
  }

  backUp() {
    const tables = this.sqlite.all(
      "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
    );
    return tables.map(({ name }) => ({ name, rows: this.rows(name) }));
  }

  restore(backup) {
    for (const { name, rows } of backup) {
      this.sqlite.exec(`DELETE FROM ${name}`);
      for (const values of rows.map(Object.values)) {
        this.sqlite.run(`INSERT INTO ${name} VALUES (${values.map(() => '?').join()})`, values);
      }
    }
  }

  private exec(source: string) {
    if (source === 'COMMIT' && this.isNextCommitRefused) {
      this.isNextCommitRefused = false;
      throw new Error('database or disk is full');
    }
    this.sqlite.exec(source);
  }
}

export class FakeSecretStore implements SecretStore {
  secret: Uint8Array | null = null;

  read = async () => this.secret;
  write = async (secret: Uint8Array) => void (this.secret = secret);
  clear = async () => void (this.secret = null);
}
