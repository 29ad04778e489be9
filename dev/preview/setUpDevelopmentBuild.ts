import { deviceDependencies } from '@lineproof/mobile/src/adapters/deviceDependencies';
import type { AppDependencies } from '@lineproof/shared/adapters/AppDependencies';
import { reloadAppAsync } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';

import { loadSampleRecords } from '../samples/loadSampleRecords';
import { shareRepositories } from './shareRepositories';

/** Adds the sample records to the developer menu and returns the real adapters. */
export function setUpDevelopmentBuild(): AppDependencies {
  const dependencies = shareRepositories(deviceDependencies);
  void registerDevMenuItems([
    {
      name: 'Load sample records',
      callback: () => loadSampleRecords(dependencies).then(() => reloadAppAsync()),
    },
  ]);
  return dependencies;
}
