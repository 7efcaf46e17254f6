/** For every unexpected error that is caught, so that none vanishes. The log stays on the device. */
export function logError(what: string, cause: unknown): void {
  console.warn(what, cause);
}
