// Who is calling: the hash of their bearer token, and their network address.

import { createHash } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { hex32Schema, RelayRefusal } from '../src/domain/sync/relayProtocol';

export function hashOf(token: string): string {
  return createHash('sha256').update(token, 'hex').digest('hex');
}

export function tokenHashOf(request: FastifyRequest): string {
  const token = hex32Schema.safeParse(
    /^Bearer (.*)$/i.exec(request.headers.authorization ?? '')?.[1],
  );
  if (!token.success) throw new RelayRefusal('unauthorized');
  return hashOf(token.data);
}

/** An IPv6 /64 is one address, since a household has the whole of one. */
export function addressOf(request: FastifyRequest): string {
  return ipaddr.process(request.ip).toByteArray().slice(0, 8).join('.');
}
