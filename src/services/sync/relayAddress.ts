/** The relay that this build may use: none unless one was set, and only https outside development. */
export function relayAddress(
  setting: string | undefined,
  { isDevelopment }: { isDevelopment: boolean },
): string | null {
  const address = setting?.trim().replace(/\/+$/, '') ?? '';
  const isAllowed =
    address.startsWith('https://') || (isDevelopment && address.startsWith('http://'));
  return isAllowed ? address : null;
}
