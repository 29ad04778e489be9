import { isInsideSurrogatePair } from './characters';

/** Replaces the code units from `start` up to `end` with `insertedText`. */
export interface TextEdit {
  start: number;
  end: number;
  insertedText: string;
}

/** Returns the smallest edit, in whole code points, that turns `oldText` into `newText`. */
export function findTextEdit(oldText: string, newText: string): TextEdit {
  const sharedLength = Math.min(oldText.length, newText.length);
  let start = 0;
  while (start < sharedLength && oldText[start] === newText[start]) start++;
  if (isInsideSurrogatePair(oldText, start)) start--;

  let oldEnd = oldText.length;
  let newEnd = newText.length;
  while (oldEnd > start && newEnd > start && oldText[oldEnd - 1] === newText[newEnd - 1]) {
    oldEnd--;
    newEnd--;
  }
  if (isInsideSurrogatePair(oldText, oldEnd)) {
    oldEnd++;
    newEnd++;
  }
  return { start, end: oldEnd, insertedText: newText.slice(start, newEnd) };
}
