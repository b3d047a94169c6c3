import { mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import * as z from 'zod';

const PROBLEMS: Record<string, string> = {
  ENOENT: 'there is no such file.',
  EISDIR: 'this is a folder. Name the files in it.',
  ERR_ENCODING_INVALID_ENCODED_DATA: 'the text is not UTF-8. Save it again as UTF-8.',
};

function describe(error: unknown): string {
  if (error instanceof z.ZodError) {
    return z.prettifyError(new z.ZodError(error.issues.slice(0, 1)));
  }
  const { code = '', name, message } = error as NodeJS.ErrnoException;
  if (name === 'SyntaxError') return `the JSON is broken or cut short (${message}).`;
  return PROBLEMS[code] ?? message;
}

/** Parses a UTF-8 file. Whatever goes wrong is thrown with the file's name before it. */
export function parseFile<T>(file: string, parse: (text: string) => T): T {
  try {
    return parse(new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(file)));
  } catch (error) {
    throw new Error(`${file}: ${describe(error)}`, { cause: error });
  }
}

/** Writes every file aside before replacing any, so that a failure leaves the old ones whole. */
export function replaceFiles(texts: Map<string, string>): void {
  const draft = (file: string): string => `${file}.${process.pid}.tmp`;
  for (const file of texts.keys()) mkdirSync(dirname(file), { recursive: true });
  try {
    for (const [file, text] of texts) writeFileSync(draft(file), text);
    for (const file of texts.keys()) renameSync(draft(file), file);
  } finally {
    for (const file of texts.keys()) rmSync(draft(file), { force: true });
  }
}
