import type { Clock } from './device/clock';
import type { PlatformServices } from './services';

/** In `platformServices.ios.ts` and `.android.ts`, so that neither phone loads the other's code. */
export function createPlatformServices(clock: Clock): PlatformServices;
