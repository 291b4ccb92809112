import type { Server } from '../server';

/** The custom claim grants the rights. `isModerator` tells the app to refresh its ID token. */
export async function setModeratorRole(
  { db, auth }: Pick<Server, 'db' | 'auth'>,
  userId: string,
  isModerator: boolean,
): Promise<void> {
  const { customClaims } = await auth.getUser(userId);
  const profileRef = db.doc(`users/${userId}`);
  if (!(await profileRef.get()).exists)
    throw new Error(`users/${userId} does not exist. The user must complete onboarding first.`);
  await auth.setCustomUserClaims(userId, { ...customClaims, moderator: isModerator });
  await profileRef.update({ isModerator });
}
