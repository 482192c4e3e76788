import type { Identity } from '../../../domain/accounts/account';
import { HOUSE, keepUpload, parseMediaUrl, removeUpload } from '../../../domain/media/media';
import { handle } from '../core/calls';
import type { Area } from '../core/server';
import { deleteIfUnused, eraseUploads, sweepUploads } from './sweep';
import { checkOwnUrl, renewUpload, uploadRef } from './uploads';

function checkMayManage(url: string, rider: Identity): void {
  const forHouse = rider.role === 'staff' && parseMediaUrl(url)?.ownerId === HOUSE;
  checkOwnUrl(url, forHouse ? HOUSE : rider.uid);
}

export const mediaArea: Area = {
  handlers: [
    handle(keepUpload, async (server, { url }, rider) => {
      checkMayManage(url, rider);
      return { kept: await renewUpload(server, url) };
    }),
    handle(removeUpload, async (server, { url }, rider) => {
      checkMayManage(url, rider);
      await deleteIfUnused(server, await uploadRef(server, url).get());
    }),
  ],
  jobs: [{ name: 'sweepUploads', every: 'hour', run: sweepUploads }],
  erase: eraseUploads,
};
