import { readFileSync } from 'node:fs';
import path from 'node:path';
import { IOSConfig, type ConfigPlugin } from 'expo/config-plugins';

const FILE_NAME = 'AddTaskIntent.swift';

/** Adds the intent to the app's own target. Siri does not find one that is in a module. */
const withAddTaskIntent: ConfigPlugin = (config) =>
  IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: FILE_NAME,
    contents: readFileSync(path.join(__dirname, '../targets/intents', FILE_NAME), 'utf8'),
    overwrite: true,
  });

export default withAddTaskIntent;
