import type { InvisibleCharacter } from './types';
import { formatCodePoint } from '../text/characters';

type NameKey = InvisibleCharacter['nameKey'];

const NAMED_CHARACTERS = new Map<number, [label: string, nameKey: NameKey]>([
  [0x0009, ['TAB', 'tab']],
  [0x000b, ['VT', 'verticalTab']],
  [0x000c, ['FF', 'formFeed']],
  [0x001b, ['ESC', 'escape']],
  [0x0020, ['SP', 'space']],
  [0x007f, ['DEL', 'delete']],
  [0x0085, ['NEL', 'nextLine']],
  [0x00a0, ['NBSP', 'noBreakSpace']],
  [0x00ad, ['SHY', 'softHyphen']],
  [0x034f, ['CGJ', 'graphemeJoiner']],
  [0x061c, ['ALM', 'arabicLetterMark']],
  [0x180e, ['MVS', 'mongolianVowelSeparator']],
  [0x2000, ['NQSP', 'enQuad']],
  [0x2001, ['MQSP', 'emQuad']],
  [0x2002, ['ENSP', 'enSpace']],
  [0x2003, ['EMSP', 'emSpace']],
  [0x2004, ['3/MSP', 'threePerEmSpace']],
  [0x2005, ['4/MSP', 'fourPerEmSpace']],
  [0x2006, ['6/MSP', 'sixPerEmSpace']],
  [0x2007, ['FSP', 'figureSpace']],
  [0x2008, ['PSP', 'punctuationSpace']],
  [0x2009, ['THSP', 'thinSpace']],
  [0x200a, ['HSP', 'hairSpace']],
  [0x200b, ['ZWSP', 'zeroWidthSpace']],
  [0x200c, ['ZWNJ', 'zeroWidthNonJoiner']],
  [0x200d, ['ZWJ', 'zeroWidthJoiner']],
  [0x200e, ['LRM', 'leftToRightMark']],
  [0x200f, ['RLM', 'rightToLeftMark']],
  [0x2011, ['NBHY', 'noBreakHyphen']],
  [0x2028, ['LSEP', 'lineSeparator']],
  [0x2029, ['PSEP', 'paragraphSeparator']],
  [0x202a, ['LRE', 'leftToRightEmbedding']],
  [0x202b, ['RLE', 'rightToLeftEmbedding']],
  [0x202c, ['PDF', 'popDirectionalFormatting']],
  [0x202d, ['LRO', 'leftToRightOverride']],
  [0x202e, ['RLO', 'rightToLeftOverride']],
  [0x202f, ['NNBSP', 'narrowNoBreakSpace']],
  [0x205f, ['MMSP', 'mathematicalSpace']],
  [0x2060, ['WJ', 'wordJoiner']],
  [0x2066, ['LRI', 'leftToRightIsolate']],
  [0x2067, ['RLI', 'rightToLeftIsolate']],
  [0x2068, ['FSI', 'firstStrongIsolate']],
  [0x2069, ['PDI', 'popDirectionalIsolate']],
  [0x3000, ['IDSP', 'ideographicSpace']],
  [0xfeff, ['ZWNBSP', 'zeroWidthNoBreakSpace']],
]);

/** The first and last code point of each range. Without a label, the code point is the label. */
const CHARACTER_RANGES: [first: number, last: number, nameKey: NameKey, label?: string][] = [
  [0x0000, 0x001f, 'control'],
  [0x0080, 0x009f, 'control'],
  [0x1680, 0x1680, 'filler'],
  [0x2061, 0x206f, 'format'],
  [0x2800, 0x2800, 'filler'],
  [0x3164, 0x3164, 'filler'],
  [0xfe00, 0xfe0f, 'variationSelector', 'VS'],
  [0xffa0, 0xffa0, 'filler'],
  [0xfff9, 0xfffb, 'format'],
  [0xe0000, 0xe007f, 'tag', 'TAG'],
  [0xe0100, 0xe01ef, 'variationSelector', 'VS'],
];

const charactersByCodePoint = new Map<number, InvisibleCharacter>();
for (const [first, last, nameKey, label] of CHARACTER_RANGES) {
  for (let codePoint = first; codePoint <= last; codePoint++) {
    const codePointLabel = formatCodePoint(codePoint);
    charactersByCodePoint.set(codePoint, { label: label ?? codePointLabel, nameKey, codePoint });
  }
}
NAMED_CHARACTERS.forEach(([label, nameKey], codePoint) => {
  charactersByCodePoint.set(codePoint, { label, nameKey, codePoint });
});

/** Describes a character that draws nothing or looks like another; otherwise returns undefined. */
export function describeInvisibleCharacter(codePoint: number): InvisibleCharacter | undefined {
  return charactersByCodePoint.get(codePoint);
}
