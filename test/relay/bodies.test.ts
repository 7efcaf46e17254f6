import { onBothStores } from './onBothStores';
import { randomHex, sealedRecords } from './samples';

const token = randomHex();
const TOO_LARGE = { status: 413, error: 'tooLarge' };

onBothStores((relay) => {
  const push = (body, headers?) => relay.call('POST', '/records', { token, body, headers });

  test.each([
    ['POST', '/records'],
    ['PUT', `/records/${'0'.repeat(64)}`],
    ['POST', '/pair'],
    ['POST', '/pair/redeem'],
    ['POST', '/pair/mailbox'],
  ])('%s %s refuses an oversized list in any field', async (method, url) => {
    const body = { unknownField: Array(2001).fill(0) };

    expect(await relay.call(method, url, { token, body })).toEqual(TOO_LARGE);
  });

  test('an oversized list is refused before it is parsed', async () => {
    const brokenJson = `{"records": [${'{},'.repeat(2001)}`;

    expect(await push(brokenJson, { 'content-type': 'application/json' })).toEqual(TOO_LARGE);
  });

  test('201 malformed records are refused for their number, before they are looked at', async () => {
    expect(await push({ records: Array(201).fill({}) })).toEqual(TOO_LARGE);
  });

  test('a full batch with an updatedAt beside each blob is taken', async () => {
    const records = sealedRecords(200).map((record) => ({ ...record, updatedAt: 1 }));

    expect((await push({ records })).status).toBe(200);
  });
});
