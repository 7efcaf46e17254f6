import type { Pool } from 'pg';
import type { Pairing, PairingStore } from '../store';

const SELECT_PAIRING = `
  SELECT code, host_key_hash AS "hostKeyHash", host_ticket_hash AS "hostTicketHash",
    guest_key AS "guestKey", host_key AS "hostKey", sealed_secret AS "sealedSecret",
    expires_at::float8 AS "expiresAt", closed
  FROM pairings`;

export function postgresPairings(pool: Pool): PairingStore {
  async function findWhere(condition: string, value: string): Promise<Pairing | undefined> {
    const { rows } = await pool.query<Pairing>(`${SELECT_PAIRING} WHERE ${condition}`, [value]);
    return rows[0];
  }

  return {
    async add({ code, hostKeyHash, hostTicketHash, expiresAt }) {
      const { rowCount } = await pool.query(
        `INSERT INTO pairings (code, host_key_hash, host_ticket_hash, expires_at)
         VALUES ($1, $2, $3, $4) ON CONFLICT (code) DO NOTHING`,
        [code, hostKeyHash, hostTicketHash, expiresAt],
      );
      return rowCount === 1;
    },
    findByCode: (code) => findWhere('code = $1', code),
    findByTicket: (ticketHash) =>
      findWhere('host_ticket_hash = $1 OR guest_ticket_hash = $1', ticketHash),
    async admit(code, { guestKey, guestTicketHash, expiresAt }) {
      const { rowCount } = await pool.query(
        `UPDATE pairings SET guest_key = $2, guest_ticket_hash = $3, expires_at = $4
         WHERE code = $1 AND guest_key IS NULL`,
        [code, guestKey, guestTicketHash, expiresAt],
      );
      return rowCount === 1;
    },
    async deliver(code, { hostKey, sealedSecret }) {
      await pool.query(
        `UPDATE pairings SET host_key = coalesce(host_key, $2), sealed_secret = coalesce(sealed_secret, $3)
         WHERE code = $1`,
        [code, hostKey, sealedSecret],
      );
    },
    async close(code) {
      await pool.query('UPDATE pairings SET closed = true WHERE code = $1', [code]);
    },
  };
}
