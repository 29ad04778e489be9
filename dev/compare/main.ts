import { runCompareCommand } from './runCompareCommand';

async function runMain(): Promise<void> {
  // npm runs scripts in the project root and passes the caller's directory as INIT_CWD.
  const workingDirectory = process.env.INIT_CWD ?? process.cwd();
  const { exitCode, stdout, stderr } = await runCompareCommand(
    process.argv.slice(2),
    workingDirectory,
  );
  process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    // A reader such as `head` closes the pipe before the output ends.
    if (error.code !== 'EPIPE') throw error;
  });
  process.stdout.write(stdout);
  process.stderr.write(stderr);
  // `process.exit` would discard the output that a pipe has not accepted yet.
  process.exitCode = exitCode;
}

void runMain();
