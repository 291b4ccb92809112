import { rebuildDerived } from '~/functions/src/logbook/rebuildDerived';
import { runCommand } from './command';
import { openProject } from './project';

runCommand('npm run rebuild -- PROJECT_ID', async ([projectId]) => {
  console.log(
    `Derived everything again for ${await rebuildDerived(openProject(projectId).db)} riders.`,
  );
});
