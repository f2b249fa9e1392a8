import { setModerator, withServices } from '@scuba-social/server';

export async function changeModerator(email: string, change: 'add' | 'remove'): Promise<void> {
  await withServices(process.env, ({ db }) => setModerator(db, email, change === 'add'));
  console.log(
    change === 'add' ? `${email} is a moderator. Moderation is in their Profile tab.` : `${email} is not a moderator.`,
  );
}
