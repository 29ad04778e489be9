import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { deviceDependencies } from './src/adapters/deviceDependencies';
import { AppRoot } from './src/AppRoot';

function ProductionApp(): ReactElement {
  return <AppRoot dependencies={deviceDependencies} />;
}

registerRootComponent(ProductionApp);
