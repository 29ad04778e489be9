import '@expo/metro-runtime';

import { AppRoot } from '@lineproof/mobile/src/AppRoot';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { setUpBrowserPreview } from './preview/setUpBrowserPreview';
import { setUpDevelopmentBuild } from './preview/setUpDevelopmentBuild';

const dependencies = Platform.OS === 'web' ? setUpBrowserPreview() : setUpDevelopmentBuild();

function DevelopmentApp(): ReactElement {
  return <AppRoot dependencies={dependencies} />;
}

registerRootComponent(DevelopmentApp);
