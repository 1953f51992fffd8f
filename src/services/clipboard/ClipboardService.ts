export interface ClipboardService {
  /** Resolves to false when the system refuses access to the clipboard. */
  copyText: (text: string) => Promise<boolean>;
}
