import type { z } from 'zod';
import * as protocol from '@/domain/sync/relayProtocol';
import { MINUTE_MS, SECOND_MS } from '@/domain/time/time';

/** No answer came, or none that was the relay's. */
export class RelayUnreachable extends Error {}

/** A call rejects with a `RelayRefusal` or a `RelayUnreachable`. */
export interface Relay {
  pull(token: string, cursor: string | null): Promise<protocol.Page>;
  push(token: string, push: protocol.Push): Promise<{ cursor: string }>;
  offerCode(hostKeyHash: string): Promise<{ code: string; ticket: string }>;
  redeemCode(code: string, guestKey: string): Promise<{ hostKeyHash: string; ticket: string }>;
  /** Leaves `mail`, which may be empty, and returns all that is in the mailbox. */
  visitMailbox(ticket: string, mail: protocol.Mail): Promise<protocol.Mailbox>;
}

/** A full page or batch is 1.4 MB of JSON, which takes 90 seconds at 128 kbit/s. */
const RECORDS_TIMEOUT_MS = 5 * MINUTE_MS;
const PAIRING_TIMEOUT_MS = 30 * SECOND_MS;

interface Call {
  token?: string;
  body?: object;
}

export function createRelayClient(address: string, send: typeof fetch = fetch): Relay {
  function call<T>(path: string, replySchema: z.ZodType<T>, details: Call): Promise<T> {
    return request(path, replySchema, details).catch((cause: unknown) => {
      throw cause instanceof protocol.RelayRefusal
        ? cause
        : new RelayUnreachable(String(cause), { cause });
    });
  }

  async function request<T>(
    path: string,
    replySchema: z.ZodType<T>,
    { token, body }: Call,
  ): Promise<T> {
    const response = await send(address + path, {
      method: body ? 'POST' : 'GET',
      headers: {
        ...(body && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: body && JSON.stringify(body),
      signal: AbortSignal.timeout(
        path.startsWith('/records') ? RECORDS_TIMEOUT_MS : PAIRING_TIMEOUT_MS,
      ),
    });
    const reply: unknown = await response.json();
    if (!response.ok) throw new protocol.RelayRefusal(protocol.refusalSchema.parse(reply).error);
    return replySchema.parse(reply);
  }

  return {
    pull: (token, cursor) =>
      call(`/records?cursor=${cursor ?? ''}`, protocol.pageSchema, { token }),
    push: (token, body) => call('/records', protocol.pushReplySchema, { token, body }),
    offerCode: (hostKeyHash) => call('/pair', protocol.offerReplySchema, { body: { hostKeyHash } }),
    redeemCode: (code, guestKey) =>
      call('/pair/redeem', protocol.redeemReplySchema, { body: { code, guestKey } }),
    visitMailbox: (token, body) => call('/pair/mailbox', protocol.mailboxSchema, { token, body }),
  };
}
