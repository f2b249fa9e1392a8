import { unescapeXml } from './escaping.ts';

const NO_CHILDREN: XmlElement[] = [];

export class XmlElement {
  /** Without its namespace prefix. */
  readonly name: string;
  /** As written in the file. `attribute` resolves references. */
  readonly attributes: Record<string, string>;
  readonly parent: XmlElement | null;
  children = NO_CHILDREN;
  /** The text before the first child, untrimmed. */
  text = '';

  constructor(name: string, attributes: Record<string, string>, parent: XmlElement | null) {
    this.name = name;
    this.attributes = attributes;
    this.parent = parent;
  }

  append(child: XmlElement): void {
    if (this.children === NO_CHILDREN) this.children = [child];
    else this.children.push(child);
  }

  attribute(name: string): string | undefined {
    const value = this.attributes[name];
    return value && unescapeXml(value);
  }

  child(name: string): XmlElement | undefined {
    return this.children.find((child) => child.name === name);
  }

  /** The elements at the end of a path of names, in the order of the file. */
  all(name: string, ...rest: string[]): XmlElement[] {
    const found = this.children.filter((child) => child.name === name);
    const [next, ...further] = rest;
    return next === undefined ? found : found.flatMap((child) => child.all(next, ...further));
  }

  /** The trimmed text of a child, or null if it is absent or blank. */
  value(name: string): string | null {
    return this.child(name)?.text.trim() || null;
  }

  descendants(found: XmlElement[] = []): XmlElement[] {
    for (const child of this.children) {
      found.push(child);
      child.descendants(found);
    }
    return found;
  }
}
