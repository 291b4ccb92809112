// The package has no typings. These cover the part of its documented API that is used here.
declare module 'saxen' {
  export class Parser {
    on(
      event: 'openTag',
      listener: (tag: string, getAttributes: () => Record<string, string>) => void,
    ): this;
    on(event: 'closeTag' | 'text' | 'cdata', listener: (value: string) => void): this;
    on(event: 'error', listener: (error: Error) => void): this;
    parse(xml: string): void;
  }
}
