import { USAGE } from './parseArguments';
import { runRenderCommand } from './runRenderCommand';

const args = process.argv.slice(2);

// npm runs scripts in the project root, and names the caller's directory in INIT_CWD.
const workingDirectory = process.env.INIT_CWD ?? process.cwd();

if (args.includes('--help') || args.includes('-h')) {
  console.log(USAGE);
} else {
  runRenderCommand(args, workingDirectory).then(
    filePaths => console.log(filePaths.join('\n')),
    (error: Error) => {
      console.error(error.message);
      process.exitCode = 1;
    },
  );
}
