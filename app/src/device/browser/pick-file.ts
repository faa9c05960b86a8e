/** `attributes` are those of a file input. Resolves to undefined if the member cancels. */
export function pickFile(attributes: Record<string, string> = {}): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  for (const [name, value] of Object.entries(attributes)) input.setAttribute(name, value);
  // Safari reports no change from an input that is outside the document.
  document.body.append(input);
  return new Promise<File | undefined>((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  }).finally(() => input.remove());
}
