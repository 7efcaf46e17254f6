import type { FastifyInstance } from 'fastify';
import { MAX_BATCH_RECORDS, RelayRefusal } from '../src/domain/sync/relayProtocol';

/** A record is three or four values, so a full batch has room to spare. */
const MAX_JSON_VALUES = 10 * MAX_BATCH_RECORDS;

/**
 * Refuses a body with too many values before it is parsed, whichever route and field they are in.
 * A limit on bytes is not enough: 1.5 MB of `{},` becomes half a million objects.
 */
export function limitJsonValues(server: FastifyInstance): void {
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) =>
      hasTooManyValues(text) ? done(new RelayRefusal('tooLarge')) : parseJson(request, text, done),
  );
}

/** Each item of a list or an object follows one of these marks, and no id or blob contains them. */
function hasTooManyValues(json: string): boolean {
  return json.split(/[,[{]/, MAX_JSON_VALUES + 1).length > MAX_JSON_VALUES;
}
