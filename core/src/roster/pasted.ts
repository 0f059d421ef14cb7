/**
 * Pasted text as a roster file. Cells copied from a spreadsheet, and lines of "address, team",
 * already are one; a mail program's recipient line needs one line for each address.
 */
export function pastedAsFile(pasted: string): string {
  if (pasted.includes('\t')) return pasted;
  return pasted
    .split(/\r?\n/)
    .flatMap((line) => {
      const addresses = line.split(/[\s<>,;"]+/).filter((word) => word.includes('@'));
      return addresses.length > 1 || /<.*>[\s,;]*$/.test(line.slice(-300)) ? addresses : line;
    })
    .join('\n');
}
