/** Runs a command that takes at least one argument. A failure is one line and a non-zero exit. */
export function runCommand(usage: string, run: (args: [string, ...string[]]) => unknown): void {
  const [first, ...rest] = process.argv.slice(2);
  Promise.resolve()
    .then(() => {
      if (!first) throw new Error(`Usage: ${usage}`);
      return run([first, ...rest]);
    })
    .catch((error: unknown) => {
      console.error(error instanceof Error ? error.message : error);
      process.exitCode = 1;
    });
}
