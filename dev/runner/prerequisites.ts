import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';
import which from 'which';
import { HOST, PORTS } from '../addresses';

function isFree(port: number): Promise<boolean> {
  return new Promise(resolve => {
    const probe = createServer().once('error', () => resolve(false));
    probe.listen(port, HOST, () => probe.close(() => resolve(true)));
  });
}

export async function checkPrerequisites(): Promise<void> {
  const [major = 0, minor = 0] = process.versions.node.split('.').map(Number);
  if (major * 100 + minor < 2019)
    throw new Error(`Rigcall needs Node 20.19 or newer; this is ${process.version}.`);
  if (!which.sync('firebase', { nothrow: true }))
    throw new Error('The Firebase CLI is not on PATH. Get it with: npm install -g firebase-tools');
  if (spawnSync('java', ['-version']).status !== 0)
    throw new Error('Java is not on PATH. The Firestore emulator needs it.');
  for (const [name, port] of Object.entries(PORTS)) {
    if (!(await isFree(port)))
      throw new Error(
        `Port ${port} (${name}) is in use. Stop what is using it, perhaps another "npm run dev".`,
      );
  }
}
