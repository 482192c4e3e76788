import { portsAt } from '../addresses';

/** The preview finds its emulators from its own port, so one build serves any stack. */
export const ports = portsAt(Number(location.port) - portsAt(0).web);
