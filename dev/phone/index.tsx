import { registerRootComponent } from 'expo';
import { App } from '../../App';
import { phoneFirebase } from '../../platform/firebase';
import { phonePlatform } from '../../platform/phonePlatform';
import { idToken } from '../../src/services/accounts/session';
import { call } from '../../src/services/firebase/call';
import { recorder } from '../../src/stores/rides/recorder';
import { portsAt } from '../addresses';
import { emulatorSettings, onEmulators } from '../emulatorClients';
import { sandboxSheet } from '../payments/sandboxSheet';

const ports = portsAt(0);
const settings = emulatorSettings(ports);
const platform = phonePlatform(settings, onEmulators(phoneFirebase(settings), ports), {
  call,
  idToken,
  receiveFixes: recorder.receive,
});
platform.PaymentSheet = sandboxSheet(ports);

registerRootComponent(() => <App platform={platform} />);
