import type { Server } from '../../functions/src/core/server';
import type { StandIns } from '../functions/standIns';
import { seedAccounts } from './accounts/seedAccounts';
import { seedCatalogue } from './catalogue/seedCatalogue';
import { seedOwners } from './catalogue/seedOwners';
import { seedCommunity } from './community/seedCommunity';
import { seedMarket } from './market/seedMarket';
import { createPictures } from './pictures';
import { seededRandom } from './random';
import { seedRides } from './rides/seedRides';
import type { Seeding } from './seeding';
import { seedArticles } from './articles/seedArticles';
import { seedLicence } from './licence/seedLicence';
import { seedShop } from './shop/seedShop';
import { seedMerchants } from './merchants/seedMerchants';

const SEEDS: ((seeding: Seeding) => Promise<void>)[] = [
  seedAccounts,
  seedCatalogue,
  seedOwners,
  seedArticles,
  seedLicence,
  seedRides,
  seedCommunity,
  seedMarket,
  seedShop,
  seedMerchants,
];

export async function seedDemo(
  emulated: StandIns & { server: Server },
  photoFolder?: string,
): Promise<void> {
  const pictures = createPictures(emulated.server, photoFolder);
  for (const seed of SEEDS) await seed({ ...emulated, pictures, random: seededRandom(2027) });
}
