import type { Identity, Role } from '../../../domain/accounts/account';
import { openAccount } from '../../../domain/accounts/profile';
import { SECOND } from '../../../domain/core/time';
import { setRole } from '../../../functions/src/accounts/users';
import type { Server } from '../../../functions/src/core/server';
import { DEMO_PASSWORD, demoEmail } from '../../logins';
import { callAs } from '../seeding';

export interface DemoRider {
  uid: string;
  displayName: string;
  city: string;
  role?: Role;
}

/** The riders of the demo, all made up. The first two have logins in the dev panel. */
export const DEMO_RIDERS: DemoRider[] = (
  [
    ['rider', '山路慢行', '110100'],
    ['seller', '换车的老周', '110100'],
    ['maomao', '猫猫压弯', '310100'],
    ['alan', '阿岚在路上', '510100'],
    ['dapeng', '大鹏摩旅', '610100'],
    ['xiaoyu', '小鱼通勤记', '330100'],
    ['kai', 'Kai', '440300'],
    ['laoqiao', '老乔修车铺', '500100'],
    ['momo', '茉茉和小白', '320100'],
    ['feng', '一路向西', '530100'],
    ['tiezi', '铁子不熄火', '210100'],
    ['nana', '娜娜刚拿本', '110100'],
    ['haitao', '海涛爱巡航', '370200'],
    ['qiqi', '七七的头盔', '420100'],
    ['marco', 'Marco', '310100'],
    ['azhe', '阿哲跑山', '440100'],
  ] as const
).map(([uid, displayName, city]) => ({ uid, displayName, city }));

/** The identity that a demo rider has just after signing in. */
export function identityFor(uid: string, role: Role = 'rider'): Identity {
  return {
    uid,
    role,
    email: demoEmail(uid),
    emailVerified: true,
    phone: null,
    signedInAt: Math.floor(Date.now() / SECOND) * SECOND,
  };
}

/** Signs a rider up with a verified e-mail address and the demo password. */
export async function enrol(
  server: Server,
  { uid, displayName, city, role = 'rider' }: DemoRider,
): Promise<Identity> {
  await server.auth.createUser({
    uid,
    email: demoEmail(uid),
    emailVerified: true,
    password: DEMO_PASSWORD,
  });
  await callAs(server, identityFor(uid), openAccount, {
    displayName,
    city,
    acceptsTerms: true,
    language: 'zh',
  });
  if (role !== 'rider') await setRole(server, uid, role);
  return identityFor(uid, role);
}
