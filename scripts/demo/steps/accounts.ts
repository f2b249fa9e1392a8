import { connect, dataOf } from '../api.ts';
import { CAST, CAST_NAMES, DEMO_PASSWORD, emailOf } from '../cast.ts';
import { uploadPhoto } from '../photos.ts';
import { drawPicture } from '../pictures/index.ts';
import type { World } from '../world.ts';

const AVATAR_PX = 400;

export async function seedAccounts({ url, people, random, clock, services }: World): Promise<void> {
  // Well within the life of a sign-in, which the later steps use.
  clock.advance({ days: -60 });
  for (const name of CAST_NAMES) {
    const { profile, avatar } = CAST[name];
    const [{ me, token }, picture] = await Promise.all([
      dataOf(
        connect(url).POST('/api/auth/sign-up', {
          body: { email: emailOf(name), password: DEMO_PASSWORD, transport: 'bearer' },
        }),
      ),
      drawPicture(random, { subject: avatar, width: AVATAR_PX, height: AVATAR_PX }),
    ]);
    const person = { id: me.id, api: connect(url, token) };
    const avatarPhotoId = await uploadPhoto(person, picture);
    await person.api.PATCH('/api/me', { body: { ...profile, avatarPhotoId, onboarded: true } });
    people[name] = person;
    clock.advance({ days: 1 });
  }
  // These addresses have no inbox in which to follow a link.
  await services.db.updateTable('users').set({ emailConfirmed: true }).execute();
}
