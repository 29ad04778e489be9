const CHARACTERS_PER_YIELD = 2_000;
/** The fixed cost of processing a text, expressed in characters. */
const TEXT_OVERHEAD = 10;

/**
 * Returns a function that records the processing of `text` and returns true when a task should
 * yield. A count of lines would not bound a slice, because a line has up to 10,000 characters.
 */
export function createWorkMeter(): (text: string) => boolean {
  let characterCount = 0;
  return (text) => {
    characterCount += text.length + TEXT_OVERHEAD;
    if (characterCount < CHARACTERS_PER_YIELD) return false;
    characterCount = 0;
    return true;
  };
}
