import { uniq } from 'es-toolkit';
import { membershipPath } from '../../../domain/community/circle';
import { UNTOUCHED_POST } from '../../../domain/community/post';
import { DAY, HOUR, MINUTE } from '../../../domain/core/time';
import { circleFields, EMPTY_CIRCLE } from '../../../functions/src/community/circles';
import { recount } from '../../../functions/src/community/counts';
import { DEMO_RIDERS } from '../accounts/riders';
import { drawLandscape } from '../drawing/landscapes';
import { writeAll, type Seeding } from '../seeding';
import { DEMO_CIRCLES, JOINED } from './circles';
import { DEMO_POSTS } from './posts';
import { seedGroupRides } from './seedGroupRides';
import { seedReports } from './seedReports';

type Docs = [path: string, fields: object][];

const CROWD = DEMO_RIDERS.map(({ uid }) => uid).filter(uid => !(uid in JOINED));

async function circleDocs({ server, random }: Seeding): Promise<Docs> {
  const docs: Docs = [];
  for (const { id: circleId, founderId = null, ...content } of DEMO_CIRCLES) {
    const model = await server.db.doc(`models/${circleId}`).get();
    const [photoUrl] = (model.get('photoUrls') ?? []) as string[];
    docs.push([
      `circles/${circleId}`,
      { ...EMPTY_CIRCLE, ...circleFields({ ...content, photoUrl }), founderId },
    ]);
    const members = uniq([
      ...Object.keys(JOINED).filter(uid => JOINED[uid]?.includes(circleId)),
      ...DEMO_POSTS.flatMap(([postedIn, uid]) => (postedIn === circleId ? uid : [])),
      ...random.some(CROWD, founderId ? random.between(3, 6) : random.between(5, 13)),
    ]);
    for (const userId of members)
      docs.push([
        membershipPath(circleId, userId),
        {
          circleId,
          userId,
          createdAt: server.now() - (userId === founderId ? 180 : random.between(10, 170)) * DAY,
        },
      ]);
  }
  return docs;
}

async function postDocs({ server, random, pictures }: Seeding): Promise<Docs> {
  const docs: Docs = [];
  for (const [
    index,
    [circleId, userId, text, { photos = [], comments = [] } = {}],
  ] of DEMO_POSTS.entries()) {
    const postId = `demo-${index}`;
    const createdAt = server.now() - (1 + (index * index) / 3) * HOUR;
    const owner = { ownerId: userId };
    const photoUrls = await Promise.all(
      photos.map(photo =>
        typeof photo === 'number'
          ? pictures.photoOr('road', photo, drawLandscape(photo), owner)
          : pictures.bike(photo, index, owner),
      ),
    );
    docs.push([
      `posts/${postId}`,
      { ...UNTOUCHED_POST, circleId, userId, text, photoUrls, createdAt },
    ]);
    for (const fan of random.some(CROWD, random.between(1, 6) + (photos.length > 0 ? 7 : 0)))
      docs.push([`likes/${postId}_${fan}`, { postId, userId: fan, createdAt }]);
    for (const [turn, [writer, words]] of comments.entries())
      docs.push([
        `comments/${postId}-${turn}`,
        { postId, userId: writer, text: words, createdAt: createdAt + (turn + 1) * 11 * MINUTE },
      ]);
  }
  return docs;
}

export async function seedCommunity(seeding: Seeding): Promise<void> {
  const { server } = seeding;
  await writeAll(server, [...(await circleDocs(seeding)), ...(await postDocs(seeding))]);
  await Promise.all([seedGroupRides(server), seedReports(server)]);
  for (const counted of ['memberships', 'posts'] as const)
    await Promise.all(DEMO_CIRCLES.map(({ id }) => recount(server, counted, { circleId: id })));
  for (const counted of ['likes', 'comments'] as const)
    await Promise.all(
      DEMO_POSTS.map((_, index) => recount(server, counted, { postId: `demo-${index}` })),
    );
}
