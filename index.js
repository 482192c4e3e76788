import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { phoneFirebase } from './platform/firebase';
import { phonePlatform } from './platform/phonePlatform';
import { readSettings } from './platform/settings';
import { idToken } from './src/services/accounts/session';
import { call } from './src/services/firebase/call';

const settings = readSettings();
const platform = phonePlatform(settings, phoneFirebase(settings), { call, idToken });

registerRootComponent(() => createElement(App, { platform }));
