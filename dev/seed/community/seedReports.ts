import { UNTOUCHED_POST } from '../../../domain/community/post';
import { reportPath, type Complaint, type Target } from '../../../domain/community/report';
import { HOUR } from '../../../domain/core/time';
import { gatherCase } from '../../../functions/src/community/reports';
import type { Server } from '../../../functions/src/core/server';
import { enrol } from '../accounts/riders';
import { writeAll } from '../seeding';

/** Stores reports as the app would, and gathers them as the trigger would. */
export async function fileReports(
  server: Server,
  target: Target,
  reporterIds: string[],
  fields: Partial<Complaint> & { verified?: boolean } = {},
): Promise<void> {
  const report = {
    ...target,
    reason: 'spam',
    note: '',
    verified: true,
    status: 'open',
    createdAt: server.now(),
    ...fields,
  };
  await writeAll(
    server,
    reporterIds.map(reporterId => [reportPath(target, reporterId), { ...report, reporterId }]),
  );
  await gatherCase(server, target);
}

/** A pedlar with a hidden post and a reported comment, whom the first login has blocked. */
export async function seedReports(server: Server): Promise<void> {
  const createdAt = server.now() - 4 * HOUR;
  const earlier = { ...server, now: () => createdAt + HOUR };
  const userId = 'pedlar';
  await enrol(earlier, { uid: userId, displayName: '特价装备批发', city: '440100' });
  await writeAll(server, [
    [
      'posts/demo-hidden',
      {
        ...UNTOUCHED_POST,
        circleId: 'beginners',
        userId,
        createdAt,
        photoUrls: [],
        text: '驾照免考包过，七天拿本，先交定金，名额有限。',
      },
    ],
    [
      'comments/demo-reported',
      { postId: 'demo-12', userId, createdAt, text: '大牌头盔一折清仓，要的私聊。' },
    ],
    ['blocks/rider', { userIds: [userId] }],
  ]);
  await fileReports(
    earlier,
    { targetType: 'post', targetId: 'demo-hidden', threadId: '' },
    ['nana', 'qiqi', 'momo', 'laoqiao', 'kai'],
    { reason: 'fraud', note: '收了定金就不回消息。' },
  );
  await fileReports(server, { targetType: 'comment', targetId: 'demo-reported', threadId: '' }, [
    'momo',
    'qiqi',
  ]);
}
