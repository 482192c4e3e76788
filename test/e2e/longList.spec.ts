import { range } from 'es-toolkit';
import { writeAll } from '../../dev/seed/seeding';
import { backEnd, expect, test } from './support/journey';

const { server } = backEnd;

test('@screens a list scrolled through 1,000 rows keeps few of them mounted', async ({
  phone,
  page,
}) => {
  test.slow();
  const rider = await backEnd.newRider();
  const notice = index => ({
    userId: rider.uid,
    key: 'passkeyAdded',
    values: { label: `Key ${index}` },
    link: '/me',
    read: true,
    createdAt: Date.now() - index * 1000,
  });
  await writeAll(
    server,
    range(1, 1001).map(index => [`notices/${rider.uid}-${index}`, notice(index)]),
  );
  await phone.signIn(rider, '/inbox');
  await phone.sees('“Key 1”');
  await page.mouse.move(200, 400);

  let mostMounted = 0;
  while (!(await phone.text('“Key 1000”').isVisible())) {
    await page.mouse.wheel(0, 3000);
    await page.waitForTimeout(100);
    mostMounted = Math.max(mostMounted, await page.getByText(/“Key \d+”/).count());
  }
  expect(mostMounted).toBeLessThan(50);
});
