import { deleteApp, initializeApp } from 'firebase-admin/app';
import { Refusal } from '../domain/core/errors';
import { connectBackend } from '../functions/src/core/backend';
import type { Backend } from '../functions/src/core/server';
import { errorText } from '../src/utils/errorText';

/** Runs an operator's command. A failure is printed as its message alone. */
export function command(work: () => Promise<void>): void {
  work().catch((error: unknown) => {
    console.error(
      error instanceof Refusal || !(error instanceof Error) ? errorText(error) : error.message,
    );
    process.exitCode = 1;
  });
}

/** Works on the project in `GOOGLE_CLOUD_PROJECT`, with the operator's application default credentials. */
export async function withProject(work: (backend: Backend) => Promise<void>): Promise<void> {
  if (!process.env.GOOGLE_CLOUD_PROJECT)
    throw new Error('Set GOOGLE_CLOUD_PROJECT to the id of the Firebase project.');
  const app = initializeApp();
  await work({ ...connectBackend(app), now: Date.now }).finally(() => deleteApp(app));
}
