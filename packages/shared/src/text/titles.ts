import { MAX_TITLE_CHARACTER_COUNT } from '../constants/limits';
import { countCharacters, truncateCharacters } from './characters';

/** Removes the extension. A leading dot, as in `.profile`, does not begin one. */
export function getTitleFromFileName(fileName: string): string {
  const extensionIndex = fileName.lastIndexOf('.');
  return extensionIndex > 0 ? fileName.slice(0, extensionIndex) : fileName;
}

/** Appends `suffix` unless `title` has it already, shortening `title` to stay within the limit. */
export function appendTitleSuffix(title: string, suffix: string): string {
  if (title.endsWith(suffix)) return title;
  return truncateCharacters(title, MAX_TITLE_CHARACTER_COUNT - countCharacters(suffix)) + suffix;
}
