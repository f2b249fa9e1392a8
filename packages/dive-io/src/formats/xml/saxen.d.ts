declare module 'saxen' {
  interface Events {
    openTag(name: string, getAttributes: () => Record<string, string>): void;
    closeTag(): void;
    text(text: string): void;
    cdata(text: string): void;
    attention(declaration: string): void;
    warn(warning: Error): void;
    error(error: Error): void;
  }

  export class Parser {
    on<Name extends keyof Events>(event: Name, listener: Events[Name]): this;
    parse(xml: string): void;
    write(xml: string): this;
    end(): void;
    stop(): void;
  }
}
