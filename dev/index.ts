import '@expo/metro-runtime';
import './browserGaps';
import { randomUUID } from 'expo-crypto';
import { openBrowserAsync } from 'expo-web-browser';
import { registerApp } from '@/registerApp';
import { createCuePlayer } from '@/services/cues/cuePlayer';
import { randomBytes } from '@/services/device/randomBytes';
import { yieldToScreen } from '@/services/device/yieldToScreen';
import { createPreviewCues } from './cues';
import { connectToPreviewDatabase } from './database';
import { previewDisplay, tabTitleLockScreen } from './display';
import { previewExportFiles, previewPhotos } from './files';
import { browserHourCycle } from './hourCycle';
import { offerLargeText } from './largeText';
import { createPreviewSync } from './sync';
import { createTimeTravel } from './timeTravel';

const timeTravel = createTimeTravel();
const { clock, foreground } = timeTravel;
const cuePlayer = createCuePlayer();
offerLargeText();

registerApp({
  clock,
  foreground,
  display: previewDisplay,
  hourCycle: browserHourCycle,
  yieldToScreen,
  randomBytes,
  newId: randomUUID,
  // A new one for each page load, which is harmless.
  installId: randomUUID().slice(-12),
  connectToDatabase: connectToPreviewDatabase,
  cuePlayer,
  ...createPreviewCues(timeTravel, cuePlayer),
  lockScreen: tabTitleLockScreen,
  ...createPreviewSync(),
  photos: previewPhotos,
  exportFiles: previewExportFiles,
  openInBrowser: openBrowserAsync,
  // A browser has no watch, assistant or launcher.
  watch: null,
  voiceInbox: () => [],
  addTaskShortcut: null,
});
