import { updateRow } from '../../src/db/rows';
import { writePhoto } from '../../src/services/members/photos';
import { createRandom } from './random';
import { seedDemoClub } from './seedDemoClub';

/** The demo club, with a photo for four members out of five. */
export async function seedClubWithPhotos(context, { createPhoto }) {
  const random = createRandom(40);
  await seedDemoClub(context);

  await context.database.transaction(async (transaction) => {
    const members = await transaction.all('SELECT id, sex FROM members ORDER BY rowid');
    for (const { id, sex } of members.filter((_member, index) => index % 5 !== 3)) {
      const jpegBytes = await createPhoto(random, { hasLongHair: sex === 'female' });
      const photoPath = await writePhoto(context, jpegBytes);
      await updateRow(transaction, 'members', id, { photoPath });
    }
  });
}
