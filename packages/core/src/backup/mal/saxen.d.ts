// saxen publishes no types.
declare module 'saxen' {
  export class Parser {
    on(event: 'openTag' | 'closeTag', listener: (name: string) => void): this;
    on(event: 'text' | 'cdata' | 'comment', listener: (rawText: string) => void): this;
    on(event: 'error', listener: (error: Error) => void): this;
    write(chunk: string): this;
    end(): void;
  }
}
