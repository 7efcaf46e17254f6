import type { Pool } from 'pg';
import { MAX_BATCH_BYTES, MAX_BATCH_RECORDS } from '../../src/domain/sync/relayProtocol';
import type { Group, RecordStore, Usage } from '../store';

const CREATE_GROUP = `
  INSERT INTO groups SELECT $1, $2, $3, $4, $5, $9 WHERE $6::uuid IS NULL
  ON CONFLICT DO NOTHING`;

// The row's lock makes pushes commit in the order of their numbers. With a sequence they would
// not, and readers would miss records. A push that finds the row locked is about to be stale, so
// it is refused at once. Waiting would hold a connection that other groups need.
const ADVANCE_GROUP = `
  UPDATE groups
  SET push_number = $2, push_id = $3, record_count = $4, byte_count = $5, last_used_on = $9
  WHERE id = (SELECT id FROM groups WHERE id = $1 AND push_id = $6 FOR NO KEY UPDATE SKIP LOCKED)`;

export function postgresRecords(pool: Pool): RecordStore {
  return {
    async findGroup(id) {
      const { rows } = await pool.query<Group>(
        `SELECT id, push_number AS "pushNumber", push_id AS "pushId",
           record_count AS "recordCount", byte_count AS "byteCount",
           to_char(last_used_on, 'YYYY-MM-DD') AS "lastUsedOn"
         FROM groups WHERE id = $1`,
        [id],
      );
      return rows[0];
    },

    async findPushNumber(groupId, pushId) {
      const { rows } = await pool.query<{ number: number }>(
        'SELECT number FROM pushes WHERE group_id = $1 AND id = $2',
        [groupId, pushId],
      );
      return rows[0]?.number;
    },

    async listRecords(group, afterNumber) {
      const { rows } = await pool.query<{ id: string; blob: Buffer; pushId: string }>(
        `SELECT id, blob, push_id AS "pushId" FROM (
           SELECT *, sum(length(blob)) OVER (ORDER BY push_number ROWS UNBOUNDED PRECEDING) AS total
           FROM records WHERE group_id = $1 AND push_number > $2 AND push_number <= $3
           ORDER BY push_number LIMIT $4
         ) AS next WHERE total - length(blob) <= $5 ORDER BY total`,
        [group.id, afterNumber, group.pushNumber, MAX_BATCH_RECORDS + 1, MAX_BATCH_BYTES],
      );
      return rows.map((row) => ({ ...row, blob: row.blob.toString('base64') }));
    },

    async measure(groupId, ids) {
      const { rows } = await pool.query<Usage>(
        `SELECT count(*)::int AS "recordCount", coalesce(sum(length(blob)), 0)::int AS "byteCount"
         FROM records WHERE key = ANY ($1)`,
        [ids.map((id) => groupId + id)],
      );
      return rows[0] ?? { recordCount: 0, byteCount: 0 };
    },

    async commitPush(afterPushId, next, records) {
      const ids = records.map((record) => record.id);
      const blobs = records.map((record) => record.blob);
      const { rowCount } = await pool.query(
        `WITH head AS (${afterPushId === null ? CREATE_GROUP : ADVANCE_GROUP} RETURNING *),
         stored AS (
           INSERT INTO records (group_id, id, blob, push_number, push_id)
           SELECT head.id, pushed.id, decode(pushed.blob, 'base64'), head.push_number, head.push_id
           FROM head, unnest($7::text[], $8::text[]) AS pushed (id, blob)
           ON CONFLICT (key) DO UPDATE
           SET blob = excluded.blob, push_number = excluded.push_number, push_id = excluded.push_id
         )
         INSERT INTO pushes SELECT id, push_id, push_number FROM head`,
        [
          next.id,
          next.pushNumber,
          next.pushId,
          next.recordCount,
          next.byteCount,
          afterPushId,
          ids,
          blobs,
          next.lastUsedOn,
        ],
      );
      return rowCount === 1;
    },

    async prunePushes(groupId, upToNumber) {
      // Not NOT EXISTS: in a group that it takes for small, the planner would then compare every
      // push with every record.
      await pool.query(
        `DELETE FROM pushes WHERE group_id = $1 AND number <= $2
         AND (SELECT count(*) FROM records WHERE group_id = $1 AND push_number = pushes.number) = 0`,
        [groupId, upToNumber],
      );
    },

    async markUsed(groupId, day) {
      // A locked row is left for the next pull, so that no pull waits.
      await pool.query(
        `UPDATE groups SET last_used_on = $2
         WHERE id = (SELECT id FROM groups WHERE id = $1 FOR NO KEY UPDATE SKIP LOCKED)`,
        [groupId, day],
      );
    },
  };
}
