import { HOUSE } from '../../../domain/media/media';
import { newArticle } from '../../support/content';

export const access = {};

export async function useEverything({ server, newPhoto, read }) {
  const coverUrl = await newPhoto(HOUSE);
  const id = await newArticle(server, { coverUrl });

  return async () => {
    expect(await read(`articles/${id}`)).toMatchObject({ coverUrl });
    expect(await server.blobs.open(coverUrl, 'full')).not.toBeNull();
  };
}
