/** Advance widths in em, rounded up from Inter SemiBold. The first matching class applies. */
const CHARACTER_CLASSES = [
  { pattern: /[ ijlI.,:;'’!]/, width: 0.3 },
  { pattern: /[frt()-]/, width: 0.44 },
  { pattern: /[mwMW@%]/, width: 1.04 },
  { pattern: /[a-zß-ÿ]/, width: 0.62 },
  { pattern: /[ -\u052F]/, width: 0.78 },
];

/** Emoji and East Asian scripts. */
const FULL_WIDTH = 1.3;

/** SVG text neither wraps nor truncates, so its space is reserved from this generous estimate. */
export function estimateTextWidth(text: string, fontSize: number): number {
  const widths = [...text].map(
    (character) =>
      CHARACTER_CLASSES.find(({ pattern }) => pattern.test(character))?.width ?? FULL_WIDTH,
  );
  return Math.ceil(fontSize * widths.reduce((sum, width) => sum + width, 0));
}
