import { createProgram } from './commands/program.js';
import { withProgressBar } from './commands/progressBar.js';
import { createContext, type Context } from './context.js';
import { createLogger } from './lib/logger.js';
import { runEntryPoint } from './lib/process.js';
import { readSettings } from './settings.js';

async function withContext(operation: (context: Context) => Promise<void>): Promise<void> {
  // A command reports its own failure in one line, which warnings would only repeat.
  const context = createContext(readSettings(process.env), createLogger('error', process.stderr));
  await operation(context);
  await context.database.$client.end();
}

await runEntryPoint(async () => {
  const program = createProgram({
    withContext,
    withProgress: withProgressBar,
    printLine: (line) => console.log(line),
    // `npm run` changes to the package's directory and keeps the caller's in INIT_CWD.
    workingDirectory: process.env.INIT_CWD ?? process.cwd(),
  });
  await program.parseAsync();
});
