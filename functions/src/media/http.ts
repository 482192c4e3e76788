import type { Response } from 'express';
import type { Request } from 'firebase-functions/v2/https';
import parseRange from 'range-parser';
import { accessProblem, identityOf, type Identity } from '../../../domain/accounts/account';
import { Refusal, type ErrorCode } from '../../../domain/core/errors';
import { HOUR } from '../../../domain/core/time';
import {
  HOUSE,
  MEGABYTE,
  mediaUrl,
  parseMediaUrl,
  photoSizeSchema,
  type MediaName,
} from '../../../domain/media/media';
import { accept, admit } from '../core/calls';
import { spend } from '../core/limits';
import type { Server } from '../core/server';
import { checkQuota, storeUpload, uploadRef } from './uploads';

const UPLOAD_LIMIT = { max: 200, perMs: HOUR };
/** Players ask for "the rest of the file"; answering in slices spares reading what is never played. */
const OPEN_RANGE_BYTES = MEGABYTE;

const STATUSES: Partial<Record<ErrorCode, number>> = {
  invalidInput: 400,
  signInNeeded: 401,
  sessionExpired: 401,
  notFound: 404,
  fileTooLarge: 413,
  fileUnsupported: 415,
  tooManyRequests: 429,
};

async function bearerOf(server: Server, request: Request): Promise<Identity> {
  const token = /^Bearer (.+)$/.exec(request.get('authorization') ?? '')?.[1];
  if (!token) throw new Refusal('signInNeeded');
  const claims = await server.auth.verifyIdToken(token).catch((cause: unknown) => {
    throw new Refusal('sessionExpired', {}, { cause });
  });
  return identityOf(claims.uid, claims);
}

async function receive(server: Server, name: MediaName, request: Request): Promise<string> {
  const identity = await bearerOf(server, request);
  if (name.ownerId === HOUSE) {
    await admit(server, 'staff', identity);
  } else {
    if (name.ownerId !== identity.uid) throw new Refusal('notAllowed');
    await admit(server, 'rider', identity);
    await Promise.all([
      spend(server, ['upload', identity.uid], UPLOAD_LIMIT),
      checkQuota(server, identity.uid),
    ]);
  }
  return storeUpload(server, name, Buffer.from(request.rawBody ?? []));
}

async function checkMaySee(server: Server, name: MediaName, request: Request): Promise<void> {
  const identity = await bearerOf(server, request);
  const account = await admit(server, 'rider', identity);
  if (name.ownerId === identity.uid || accessProblem('staff', identity, account) === null) return;
  const record = await uploadRef(server, mediaUrl(name)).get();
  if (!(record.get('partyIds') as string[] | undefined)?.includes(identity.uid))
    throw new Refusal('notAllowed');
}

async function send(
  server: Server,
  name: MediaName,
  request: Request,
  response: Response,
): Promise<void> {
  if (name.visibility === 'private') await checkMaySee(server, name, request);
  const blob = await server.blobs.open(
    mediaUrl(name),
    accept(photoSizeSchema, request.query.size ?? 'full'),
  );
  if (!blob) throw new Refusal('notFound');

  const asked = request.get('range') ?? '';
  const ranges = parseRange(blob.size, asked, { combine: true });
  if (ranges === -1) {
    response.status(416).set('content-range', `bytes */${blob.size}`).end();
    return;
  }
  const range = ranges !== -2 && ranges.length === 1 ? ranges[0] : undefined;
  const { start, end: askedEnd } = range ?? { start: 0, end: blob.size - 1 };
  const end =
    range && asked.endsWith('-') ? Math.min(askedEnd, start + OPEN_RANGE_BYTES - 1) : askedEnd;
  const bytes = await blob.read(start, end);

  if (range) response.status(206).set('content-range', `bytes ${start}-${end}/${blob.size}`);
  if (name.visibility === 'public')
    response.set('cache-control', 'public, max-age=31536000, immutable');
  response
    .set({ 'content-type': blob.type, 'content-length': bytes.length, 'accept-ranges': 'bytes' })
    .end(bytes);
}

/** `PUT /<url>` stores a file, and `GET /<url>?size=list|gallery|full` serves it. */
export async function serveMedia(
  server: Server,
  request: Request,
  response: Response,
): Promise<void> {
  response.set({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
  try {
    const name = parseMediaUrl(request.path.slice(1));
    if (!name) throw new Refusal('notFound');
    if (request.method === 'PUT') response.json({ url: await receive(server, name, request) });
    else if (request.method === 'GET' || request.method === 'HEAD')
      await send(server, name, request, response);
    else response.status(405).set('allow', 'GET, HEAD, PUT').end();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    response.status(STATUSES[error.code] ?? 403).json({ code: error.code, values: error.values });
  }
}
