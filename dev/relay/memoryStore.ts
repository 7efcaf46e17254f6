/* eslint-disable @typescript-eslint/require-await -- The interface is async, and memory is not. */

import { blobBytes, MAX_BATCH_RECORDS } from '@/domain/sync/relayProtocol';
import type { Instant } from '@/domain/time/time';
import type {
  CounterStore,
  Group,
  Pairing,
  PairingStore,
  PushedRecord,
  RecordStore,
  RelayStore,
} from '../../relay/store';

type Pairings = Map<string, Pairing & { guestTicketHash?: string }>;
type Counters = Map<string, { count: number; expiresAt: Instant }>;

interface StoredGroup {
  head: Group;
  pushNumbers: Map<string, number>;
  /** In the order of their pushes. */
  records: Map<string, PushedRecord & { pushNumber: number }>;
}

export function createMemoryStore(): RelayStore {
  const pairings: Pairings = new Map();
  const counters: Counters = new Map();
  return {
    records: memoryRecords(),
    pairings: memoryPairings(pairings),
    counters: memoryCounters(counters),
    async sweep(instant) {
      for (const entries of [pairings, counters]) {
        for (const [key, { expiresAt }] of entries) if (expiresAt < instant) entries.delete(key);
      }
    },
    async ping() {},
  };
}

function memoryRecords(): RecordStore {
  const groups = new Map<string, StoredGroup>();
  return {
    findGroup: async (id) => groups.get(id)?.head,
    findPushNumber: async (groupId, pushId) => groups.get(groupId)?.pushNumbers.get(pushId),
    listRecords: async (group, afterNumber) =>
      [...(groups.get(group.id)?.records.values() ?? [])]
        .filter(({ pushNumber }) => pushNumber > afterNumber && pushNumber <= group.pushNumber)
        .slice(0, MAX_BATCH_RECORDS + 1),
    async measure(groupId, ids) {
      const found = ids.flatMap((id) => groups.get(groupId)?.records.get(id) ?? []);
      return {
        recordCount: found.length,
        byteCount: found.reduce((sum, record) => sum + blobBytes(record), 0),
      };
    },
    async commitPush(afterPushId, head, records) {
      const { id, pushId, pushNumber } = head;
      if ((groups.get(id)?.head.pushId ?? null) !== afterPushId) return false;
      const group: StoredGroup = {
        pushNumbers: new Map(),
        records: new Map(),
        ...groups.get(id),
        head,
      };
      groups.set(id, group);
      group.pushNumbers.set(pushId, pushNumber);
      for (const record of records) {
        group.records.delete(record.id);
        group.records.set(record.id, { ...record, pushId, pushNumber });
      }
      return true;
    },
    async prunePushes(groupId, upToNumber) {
      const group = groups.get(groupId);
      if (!group) return;
      const inUse = new Set([...group.records.values()].map((record) => record.pushId));
      for (const [pushId, pushNumber] of group.pushNumbers) {
        if (pushNumber <= upToNumber && !inUse.has(pushId)) group.pushNumbers.delete(pushId);
      }
    },
    async markUsed(groupId, day) {
      const group = groups.get(groupId);
      if (group) group.head = { ...group.head, lastUsedOn: day };
    },
  };
}

function memoryPairings(pairings: Pairings): PairingStore {
  return {
    async add(offer) {
      if (pairings.has(offer.code)) return false;
      pairings.set(offer.code, {
        ...offer,
        guestKey: null,
        hostKey: null,
        sealedSecret: null,
        closed: false,
      });
      return true;
    },
    findByCode: async (code) => pairings.get(code),
    findByTicket: async (hash) =>
      [...pairings.values()].find((pairing) =>
        [pairing.hostTicketHash, pairing.guestTicketHash].includes(hash),
      ),
    async admit(code, guest) {
      const pairing = pairings.get(code);
      if (pairing?.guestKey !== null) return false;
      pairings.set(code, { ...pairing, ...guest });
      return true;
    },
    async deliver(code, { hostKey = null, sealedSecret = null }) {
      const pairing = pairings.get(code);
      if (!pairing) return;
      pairings.set(code, {
        ...pairing,
        hostKey: pairing.hostKey ?? hostKey,
        sealedSecret: pairing.sealedSecret ?? sealedSecret,
      });
    },
    async close(code) {
      const pairing = pairings.get(code);
      if (pairing) pairings.set(code, { ...pairing, closed: true });
    },
  };
}

function memoryCounters(counters: Counters): CounterStore {
  return {
    async add(key, amount, windowMs, now) {
      const known = counters.get(key);
      const counter =
        known && known.count > 0 && known.expiresAt > now
          ? known
          : { count: 0, expiresAt: now + windowMs };
      counter.count += amount;
      counters.set(key, counter);
      return counter.count;
    },
    async read(key, now) {
      const known = counters.get(key);
      return known && known.expiresAt > now ? known.count : 0;
    },
  };
}
