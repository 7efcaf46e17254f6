// Who is calling: the hash of their bearer token, and their network address.

import { createHash } from 'node:crypto';
import proxyAddr from '@fastify/proxy-addr';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { hex32Schema, RelayRefusal } from '../src/domain/sync/relayProtocol';

/** This machine and the private ranges: where a proxy runs, and where no internet caller is. */
const LOCAL_PROXIES = 'loopback,uniquelocal';

export function hashToken(token: string): string {
  return createHash('sha256').update(token, 'hex').digest('hex');
}

export function bearerTokenHash(request: FastifyRequest): string {
  const token = hex32Schema.safeParse(
    /^Bearer (.*)$/i.exec(request.headers.authorization ?? '')?.[1],
  );
  if (!token.success) throw new RelayRefusal('unauthorized');
  return hashToken(token.data);
}

/** Returns a test of whether an address is among `proxies`, a list with commas. */
export function proxyMatcher(proxies = LOCAL_PROXIES): (address: string, hop: number) => boolean {
  const matches = proxyAddr.compile(proxies.split(/[\s,]+/).filter(Boolean));
  return (address, hop) => matches(withoutPort(address), hop);
}

/** An IPv6 /64 is one address, since a household has the whole of one. */
export function addressOf(request: FastifyRequest): string {
  // A proxy may forward a word such as "unknown". Its own address counts then.
  const address = request.ips?.map(withoutPort).findLast((hop) => ipaddr.isValid(hop));
  if (!address) throw new RelayRefusal('badRequest');
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}

/** Some proxies write `192.0.2.1:443` or `[2001:db8::1]:443`. A closed socket has no address. */
function withoutPort(address = ''): string {
  return address.replace(/^([\d.]+):\d+$/, '$1').replace(/^\[(.+)\](:\d+)?$/, '$1');
}
