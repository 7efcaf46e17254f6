import type { Mail, Mailbox, SealedRecord } from '../src/domain/sync/relayProtocol';
import type { Instant } from '../src/domain/time/time';

export interface Usage {
  recordCount: number;
  byteCount: number;
}

export interface Group extends Usage {
  id: string;
  /** Of its newest push. Numbers order the pushes, and ids name them to devices. */
  pushNumber: number;
  pushId: string;
  /** The UTC day of its last push or pull, as `2027-01-08`. */
  lastUsedOn: string;
}

export interface PushedRecord extends SealedRecord {
  pushId: string;
}

export interface RecordStore {
  findGroup(id: string): Promise<Group | undefined>;
  findPushNumber(groupId: string, pushId: string): Promise<number | undefined>;
  /** Those pushed after `afterNumber` and up to the group's push, oldest first: all, or more than a page. */
  listRecords(group: Group, afterNumber: number): Promise<PushedRecord[]>;
  /** How much those of these records that exist take up. */
  measure(groupId: string, ids: string[]): Promise<Usage>;
  /** Stores a push whole. False if another has followed `afterPushId`, or is being stored now. */
  commitPush(afterPushId: string | null, next: Group, records: SealedRecord[]): Promise<boolean>;
  /** Forgets the pushes up to `upToNumber` that no stored record belongs to. */
  prunePushes(groupId: string, upToNumber: number): Promise<void>;
  markUsed(groupId: string, day: string): Promise<void>;
}

export interface Offer {
  code: string;
  hostKeyHash: string;
  hostTicketHash: string;
  expiresAt: Instant;
}

export interface Guest {
  guestKey: string;
  guestTicketHash: string;
  expiresAt: Instant;
}

export type Pairing = Offer & Mailbox & { closed: boolean };

export interface PairingStore {
  /** False if the code is taken. */
  add(offer: Offer): Promise<boolean>;
  findByCode(code: string): Promise<Pairing | undefined>;
  findByTicket(ticketHash: string): Promise<Pairing | undefined>;
  /** True for only the first of any number of guests. */
  admit(code: string, guest: Guest): Promise<boolean>;
  /** What is in the mailbox already stays. */
  deliver(code: string, mail: Mail): Promise<void>;
  close(code: string): Promise<void>;
}

export interface CounterStore {
  /** Returns the new count. A counter that is at zero or has expired starts a new window. */
  add(key: string, amount: number, windowMs: number, now: Instant): Promise<number>;
  /** Zero for a counter that is unknown or has expired. */
  read(key: string, now: Instant): Promise<number>;
}

export interface RelayStore {
  records: RecordStore;
  pairings: PairingStore;
  counters: CounterStore;
  /** Deletes the pairings and counters that expired before `instant`. */
  sweep(instant: Instant): Promise<void>;
  /** Rejects if the store cannot be reached. */
  ping(): Promise<void>;
}
