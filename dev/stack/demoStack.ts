import { control } from '../control';
import { emulatedServer } from '../functions/emulatedServer';
import { seedDemo } from '../seed/seedDemo';
import { startEmulators, withoutTriggers, type EmulatorOptions } from './emulators';
import { currentPorts } from './environment';
import { serveBuiltPreview } from './preview';
import { step } from './processes';

export interface StackOptions extends EmulatorOptions {
  /** A folder of real photos to use in place of the drawings. */
  photos?: string;
  /** Leaves the database empty, as a new production project is. */
  empty?: boolean;
  serveApp?: () => Promise<void>;
}

/** Starts the emulators, fills them with the demo, and serves the app. */
export async function startDemoStack({
  photos,
  empty,
  serveApp = serveBuiltPreview,
  ...options
}: StackOptions = {}): Promise<void> {
  const backEnd = async (): Promise<void> => {
    await step('Starting the emulators', () => startEmulators(options));
    if (empty) return;
    await step('Seeding the demo', () =>
      withoutTriggers(() => seedDemo(emulatedServer(currentPorts()), photos)),
    );
    await control(currentPorts());
  };
  await Promise.all([backEnd(), step('Building the app', serveApp)]);
}
