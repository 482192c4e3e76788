import { fileReports } from '../../dev/seed/community/seedReports';
import { writeAll } from '../../dev/seed/seeding';
import { joinRide } from '../../domain/community/groupRide';
import { UNTOUCHED_POST } from '../../domain/community/post';
import { decideCase } from '../../domain/community/report';
import { saveRidePlan } from '../../domain/community/ridePlan';
import { addDays, dayOf } from '../../domain/core/time';
import { circleFields, EMPTY_CIRCLE } from '../../functions/src/community/circles';
import { unique } from './makers';

/** `kit` is a test server, or the journeys' back end. */
export function communityMakers({ server, call, newRider }) {
  const where = async (collection, field, value) =>
    (await server.db.collection(collection).where(field, '==', value).get()).docs.map(doc => ({
      id: doc.id,
      ...doc.data(),
    }));
  const put = (path, fields) => writeAll(server, [[path, { createdAt: server.now(), ...fields }]]);

  const community = {
    where,
    put,
    riders: count => Promise.all(Array.from({ length: count }, () => newRider())),

    async newCircle() {
      const circle = { id: unique('circle-'), name: unique('Circle ') };
      await put(`circles/${circle.id}`, {
        ...EMPTY_CIRCLE,
        ...circleFields({ kind: 'region', name: circle.name }),
      });
      return circle;
    },

    async newPost(author, circleId?) {
      const post = {
        circleId: circleId ?? (await community.newCircle()).id,
        userId: author.uid,
        text: unique('Post '),
      };
      const id = unique('post-');
      await put(`posts/${id}`, { ...UNTOUCHED_POST, ...post, photoUrls: [] });
      return { ...post, id };
    },

    /** The first rider organises it. */
    async newRide([organiser, ...others], fields = {}) {
      const plan = {
        id: unique('ride-'),
        circleId: null,
        title: unique('Ride '),
        city: '540100',
        day: addDays(dayOf(server.now()), 3),
        time: '09:00',
        routeId: null,
        meet: { lat: 29.65, lng: 91.1 },
        meetName: 'North gate',
        maxRiders: 3,
        notes: '',
        ...fields,
      };
      await call(organiser, saveRidePlan, plan);
      for (const rider of others) await call(rider, joinRide, { id: plan.id });
      return plan;
    },

    report: (targetType, targetId, reporterIds, { threadId = '', ...fields } = {}) =>
      fileReports(server, { targetType, targetId, threadId }, reporterIds, fields),

    caseOf: async targetId => (await where('reportCases', 'targetId', targetId))[0],

    async decide(staff, targetId, action, more = {}) {
      const { id, version } = await community.caseOf(targetId);
      return call(staff, decideCase, { id, action, seen: version, ...more });
    },

    noticesOf: async ({ uid }) =>
      (await where('notices', 'userId', uid))
        .map(notice => notice.key)
        .filter(key => key !== 'welcome')
        .sort(),
  };
  return community;
}
