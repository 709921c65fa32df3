const NO_BREAK_SPACE = '\u00a0';

/** Keeps a short phrase, such as "8 min spin", on one line. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}
