import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs a program with its output on the terminal, and throws if it fails. */
export async function run(
  [program = '', ...args]: string[],
  environment: Record<string, string | undefined> = {},
): Promise<void> {
  const child = spawn(program, args, { stdio: 'inherit', env: { ...process.env, ...environment } });
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) throw new Error(`Failed: ${program} ${args.join(' ')}`);
}
