export function parsePositiveInteger(optionName: string, text: string): number {
  if (!/^[1-9]\d*$/.test(text)) throw new Error(`--${optionName} must be a positive integer, received "${text}"`);
  return Number(text);
}
