const graphemeSegmenter = new Intl.Segmenter("en", { granularity: "grapheme" });

export function splitGraphemes(text: string): string[] {
  return Array.from(graphemeSegmenter.segment(text), ({ segment }) => segment);
}

export function hasAtMostGraphemes(text: string, maxCount: number): boolean {
  return text.length <= maxCount || splitGraphemes(text).length <= maxCount;
}
