import { runCommand } from './command';
import { openProject } from './project';
import { loadCatalogue } from './spots/loadCatalogue';

runCommand('npm run spots:load -- PROJECT_ID', async ([projectId]) => {
  console.log(`Added ${await loadCatalogue(openProject(projectId).db)} spots to ${projectId}.`);
});
