import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { phoneFirebase } from './platform/firebase';
import { phonePlatform } from './platform/phonePlatform';
import { readSettings } from './platform/settings';
import { idToken } from './src/services/accounts/session';
import { call } from './src/services/firebase/call';
import { recorder } from './src/stores/rides/recorder';

const settings = readSettings();
const platform = phonePlatform(settings, phoneFirebase(settings), {
  call,
  idToken,
  receiveFixes: recorder.receive,
});

registerRootComponent(() => createElement(App, { platform }));
