import { Database } from 'node-sqlite3-wasm';
import type { Sql } from '@/data/sql';
import type { SecretStore } from '@/services/sync/secretStore';

/** A real SQLite that outlives the app, as a phone's storage does. */
export class Storage {
  readonly sqlite = new Database();
  /** How often the app has called in. On a phone, each call crosses into native code. */
  calls = 0;
  private connection = 0;
  private isNextCommitRefused = false;
  private lastCall = Infinity;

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
