import { readFile } from 'node:fs/promises';

import { printParseErrorCode, visit } from 'jsonc-parser';

import { messageOf, OperatorError } from '../errors';

const SYNTAX_HINTS: Partial<Record<ReturnType<typeof printParseErrorCode>, string>> = {
  InvalidSymbol: 'this is neither a number nor a text in straight double quotes',
  PropertyNameExpected: 'a field name is missing (or a comma is left over)',
  ValueExpected: 'a value is missing (or a comma is left over)',
  InvalidCommentToken: 'JSON allows no comments',
  InvalidEscapeCharacter: 'a backslash in a text must be doubled',
};

/** JSON.parse names no line, and silently keeps only the last of two fields with one name. */
function checkSyntax(file: string, text: string): void {
  const refuse = (line: number, column: number, cause: string) => {
    throw new OperatorError(`${file} is not valid JSON at line ${line + 1}, column ${column + 1}: ${cause}.`);
  };
  const openObjects: Set<string>[] = [];
  visit(
    text,
    {
      onObjectBegin: () => void openObjects.push(new Set()),
      onObjectEnd: () => void openObjects.pop(),
      onObjectProperty(field, _offset, _length, line, column) {
        if (openObjects.at(-1)?.has(field)) refuse(line, column, `the field "${field}" is given twice`);
        openObjects.at(-1)?.add(field);
      },
      onError(code, _offset, _length, line, column) {
        const name = printParseErrorCode(code);
        refuse(line, column, SYNTAX_HINTS[name] ?? name.replace(/\B[A-Z]/g, ' $&').toLowerCase());
      },
    },
    { disallowComments: true },
  );
}

function decode(file: string, bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new OperatorError(`${file} is not UTF-8 text. Save it again with the encoding UTF-8.`);
  }
}

export async function readJsonFile(file: string): Promise<unknown> {
  const bytes = await readFile(file).catch((error: unknown) => {
    throw new OperatorError(`${file} can’t be read: ${messageOf(error)}`);
  });
  const text = decode(file, bytes);
  try {
    checkSyntax(file, text);
  } catch (error) {
    throw error instanceof RangeError ? new OperatorError(`${file} is nested too deeply to be an import file.`) : error;
  }
  return JSON.parse(text);
}
