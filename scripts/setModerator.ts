import { setModeratorRole } from '~/functions/src/moderation/setModeratorRole';
import { runCommand } from './command';
import { openProject } from './project';

const USAGE = 'npm run moderator -- PROJECT_ID grant|revoke EMAIL_OR_USER_ID';

runCommand(USAGE, async ([projectId, action, user]) => {
  if (!user || (action !== 'grant' && action !== 'revoke')) throw new Error(`Usage: ${USAGE}`);
  const project = openProject(projectId);
  const userId = user.includes('@') ? (await project.auth.getUserByEmail(user)).uid : user;
  await setModeratorRole(project, userId, action === 'grant');
  console.log(
    `${action === 'grant' ? 'Granted' : 'Revoked'} the moderator role for user ${userId}.`,
  );
});
