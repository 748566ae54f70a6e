const LINE_BREAK = /\r\n|\r|\n/;

/** `lineNumber` counts from 1, as in the server's validation errors. */
export function getLine(text: string, lineNumber: number): string {
  return text.split(LINE_BREAK)[lineNumber - 1] ?? '';
}

/** Keeps every other line's number: an empty `newLine` leaves a blank line, which the server skips. */
export function replaceLine(text: string, lineNumber: number, newLine: string): string {
  return text
    .split(LINE_BREAK)
    .map((line, index) => (index + 1 === lineNumber ? newLine.split(LINE_BREAK).join(' ') : line))
    .join('\n');
}
