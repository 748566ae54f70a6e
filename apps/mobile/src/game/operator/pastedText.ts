export function splitLines(text: string): string[] {
  return text.split(/\r\n|\r|\n/);
}

/** `lineNumber` counts from 1, as in the server's validation errors. */
export function getLine(text: string, lineNumber: number): string {
  return splitLines(text)[lineNumber - 1] ?? '';
}

/** Keeps every other line's number: an empty `newLine` leaves a blank line, which the server skips. */
export function replaceLine(text: string, lineNumber: number, newLine: string): string {
  return splitLines(text)
    .map((line, index) => (index + 1 === lineNumber ? splitLines(newLine).join(' ') : line))
    .join('\n');
}
