import { region as regionV1 } from 'firebase-functions/v1';
import { onDocumentWritten } from 'firebase-functions/v2/firestore';
import { HttpsError, onCall, onRequest, type Request } from 'firebase-functions/v2/https';
import type { Expression } from 'firebase-functions/params';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { identityOf } from '../../domain/accounts/account';
import { Refusal, type RefusalBody } from '../../domain/core/errors';
import { eraseRider } from './accounts/erasure';
import { serveLink } from './accounts/links';
import { AREAS } from './areas';
import { answerCall } from './core/calls';
import { runJobs } from './core/jobs';
import type { Server } from './core/server';
import { serveMedia } from './media/http';

/** Google's front end appends the real address; anything before it is the caller's own claim. */
function callerAddress(request: Request): string {
  return request.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? request.ip ?? '';
}

type Endpoints = Record<'api' | 'media' | 'links' | 'jobs' | 'on', object>;

/** The Cloud Functions of a server. `server` is called inside them, where secrets can be read. */
export function defineEndpoints(
  server: () => Server,
  shared: { region: string | Expression<string>; secrets: string[] },
): Endpoints {
  const background = { ...shared, memory: '512MiB', timeoutSeconds: 540 } as const;
  const triggers = AREAS.flatMap(area => area.triggers ?? []).map((trigger): [string, object] => [
    trigger.name,
    onDocumentWritten(
      { ...background, document: `${trigger.collection}/{id}`, retry: true },
      ({ data, params }) =>
        data &&
        trigger.run(server(), {
          id: data.after.id,
          params,
          before: data.before.data(),
          after: data.after.data(),
        }),
    ),
  ]);

  return {
    api: onCall(
      { ...shared, memory: '512MiB', timeoutSeconds: 120 },
      async ({ data, auth, rawRequest }) => {
        try {
          const identity = auth ? identityOf(auth.uid, auth.token) : null;
          return await answerCall(server(), data, { identity, ip: callerAddress(rawRequest) });
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
          const body: RefusalBody = { code: error.code, values: error.values };
          throw new HttpsError('failed-precondition', error.code, body);
        }
      },
    ),
    media: onRequest(
      { ...shared, memory: '2GiB', concurrency: 16, cors: true },
      (request, response) => serveMedia(server(), request, response),
    ),
    links: onRequest(shared, (request, response) =>
      serveLink(server().settings, request, response),
    ),
    jobs: {
      minute: onSchedule({ ...background, schedule: '* * * * *' }, () =>
        runJobs(server(), ['minute']),
      ),
      hour: onSchedule({ ...background, schedule: '0 * * * *', retryCount: 2 }, () =>
        runJobs(server(), ['hour']),
      ),
    },
    on: {
      ...Object.fromEntries(triggers),
      // Only the first-generation API has an event for a deleted user.
      userDeleted: regionV1(shared.region)
        .runWith({ secrets: shared.secrets, failurePolicy: true, timeoutSeconds: 540 })
        .auth.user()
        .onDelete(user => eraseRider(server(), user.uid)),
    },
  };
}
