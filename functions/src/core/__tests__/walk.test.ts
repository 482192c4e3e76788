import { range } from 'es-toolkit';
import { writeAll } from '../../../../dev/seed/seeding';
import { useTestServer } from '../../../../test/support/server';
import { forEachDoc } from '../walk';

const { server } = useTestServer();

test('a job pages through all of its work, and one bad item stops none of the rest', async () => {
  await writeAll(
    server,
    range(65).map(due => [`work/${due}`, { due }]),
  );
  const work = server.db.collection('work');
  const run = forEachDoc(work.where('due', '>=', 0), doc => {
    if (doc.id === '3') throw new Error('Malformed');
    return doc.ref.delete();
  });
  await expect(run).rejects.toThrow('1 failed');
  expect((await work.get()).docs.map(doc => doc.id)).toEqual(['3']);
});
