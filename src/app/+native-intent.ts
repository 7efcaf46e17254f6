import { clearInitialURL, getLinkingURL } from 'expo-linking';

/**
 * On Android the router asks React Native for the launch link, and gives up after 150 ms. React
 * Native also drops a link that restarts a killed app which is still in Recents. expo-linking has
 * the link in both cases. It keeps it while the process lives, so a used one is cleared.
 */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string {
  const link = initial ? (getLinkingURL() ?? path) : path;
  clearInitialURL();
  return link;
}
