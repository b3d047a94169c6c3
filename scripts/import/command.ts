import { parseArgs } from 'node:util';

/** Takes the files and `--out`, and gives the lines to print. */
type Importer = (files: string[], out: string | undefined) => string[];

/** Runs an importer from the command line. A failure is a sentence and exit code 1. */
export function runImport(usage: string, importer: Importer): void {
  try {
    const { values, positionals } = parseArgs({
      options: { out: { type: 'string' }, help: { type: 'boolean', short: 'h' } },
      allowPositionals: true,
    });
    if (!values.help && positionals.length === 0) throw new Error(usage);
    console.log(values.help ? usage : importer(positionals, values.out).join('\n'));
  } catch (error) {
    console.error(`Nothing was imported.\n${(error as Error).message}`);
    process.exitCode = 1;
  }
}
