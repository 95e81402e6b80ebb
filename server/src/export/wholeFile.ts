import { open, rename, rm } from 'node:fs/promises';

const WRITE_LENGTH = 256 * 1024;

export type Append = (text: string) => Promise<void>;

/** The file takes its name only once it is whole, so a failed export doesn't spoil an earlier one. */
export async function writeWholeFile<Result>(
  file: string,
  write: (append: Append) => Promise<Result>,
): Promise<Result> {
  const partial = `${file}.partial`;
  const handle = await open(partial, 'w');
  let unwritten = '';
  try {
    const result = await write(async (text) => {
      unwritten += text;
      if (unwritten.length < WRITE_LENGTH) return;
      await handle.appendFile(unwritten);
      unwritten = '';
    });
    await handle.appendFile(unwritten);
    await handle.close();
    await rename(partial, file);
    return result;
  } catch (error) {
    await handle.close();
    await rm(partial, { force: true });
    throw error;
  }
}
