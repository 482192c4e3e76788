import { recordView } from '../../../domain/catalogue/views';
import { isRefusal, Refusal } from '../../../domain/core/errors';
import { DAY, dayOf } from '../../../domain/core/time';
import { isVerified } from '../../../domain/accounts/account';
import { handleOpen } from '../core/calls';
import { fingerprint, spend } from '../core/limits';
import { createOnce } from '../core/store';

/** Install ids and unverified accounts cost nothing to make, so one address gets only so many. */
const UNPROVEN_VIEWS_PER_MODEL = { max: 20, perMs: DAY };
const RECORD_LIFE_MS = 35 * DAY;

export const recordViewHandler = handleOpen(
  recordView,
  async (server, { modelId, installId }, { identity, ip }) => {
    const now = server.now();
    const day = dayOf(now);
    const record = server.db.doc(
      `modelViews/${fingerprint(server, identity?.uid ?? installId, modelId, day)}`,
    );
    const [model, earlier] = await server.db.getAll(server.db.doc(`models/${modelId}`), record, {
      fieldMask: [],
    });
    if (!model?.exists) throw new Refusal('notFound');
    if (earlier?.exists) return { counted: false };

    try {
      if (!identity || !isVerified(identity))
        await spend(server, ['view', ip, modelId], UNPROVEN_VIEWS_PER_MODEL);
    } catch (error) {
      if (isRefusal(error, 'tooManyRequests')) return { counted: false };
      throw error;
    }
    return {
      counted: await createOnce(record, {
        modelId,
        day,
        folded: false,
        expireAt: now + RECORD_LIFE_MS,
      }),
    };
  },
);
