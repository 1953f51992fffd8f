export interface LinkService {
  /** Rejects when `url` is not an http or https address, or when no app can open it. */
  openLink: (url: string) => Promise<void>;
}
