/** At four bytes per character, the name and its extension stay within the limit of 255 bytes. */
const MAX_BASE_NAME_LENGTH = 60;

/** Replaces the characters that a file URI cannot carry on both platforms, and limits the length. */
export function createLocalFileName(fileName: string): string {
  const safeName = fileName.replace(/^\.|[/\\%[\]|^]/g, '_');
  const extension = /\.\w{1,8}$/.exec(safeName)?.[0] ?? '';
  const baseName = safeName.slice(0, safeName.length - extension.length);
  return Array.from(baseName).slice(0, MAX_BASE_NAME_LENGTH).join('') + extension;
}
