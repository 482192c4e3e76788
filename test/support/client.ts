import { deleteApp } from 'firebase/app';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { terminate } from 'firebase/firestore';
import { emulatorSettings } from '../../dev/emulatorClients';
import { DEMO_PASSWORD } from '../../dev/logins';
import { connectAppServices } from '../../dev/nodeClient';
import { currentPorts } from '../../dev/stack/environment';

export function useAppClient(projectId?: string) {
  const { auth, db } = connectAppServices(currentPorts(), projectId);
  afterAll(() => terminate(db).then(() => deleteApp(db.app)));
  return {
    settings: emulatorSettings(currentPorts()),
    signIn: rider => signInWithEmailAndPassword(auth, rider.email, DEMO_PASSWORD),
  };
}
