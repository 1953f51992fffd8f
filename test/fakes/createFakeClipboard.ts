export function createFakeClipboard() {
  const copiedTexts: string[] = [];
  function copyText(text: string) {
    copiedTexts.push(text);
    return Promise.resolve(true);
  }
  return { copyText, copiedTexts };
}
