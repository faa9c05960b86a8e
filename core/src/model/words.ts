/** Returns the words of `text` in lower case and without accents. Each Chinese character is one word. */
export function splitWords(text: string): string[] {
  const foldedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/œ/g, 'oe');
  return foldedText.match(/[\u4e00-\u9fff]|[^\s\u4e00-\u9fff!-/:-@[-`{-~’–]+/g) ?? [];
}
