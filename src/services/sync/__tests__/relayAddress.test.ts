import { relayAddress } from '../relayAddress';

test.each([
  [undefined, true, null],
  [' https://relay.example.org/ ', false, 'https://relay.example.org'],
  ['http://relay.example.org', false, null],
  ['http://localhost:8787', true, 'http://localhost:8787'],
])('the setting %j (in development: %s) gives %j', (setting, isDevelopment, address) => {
  expect(relayAddress(setting, { isDevelopment })).toBe(address);
});
