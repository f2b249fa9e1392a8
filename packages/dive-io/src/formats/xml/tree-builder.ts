import { LIMITS } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import { Entry } from '../reading/entry.ts';
import type { Log, Steps } from '../reading/log.ts';
import { XmlElement } from './element.ts';

/** Enough for a day of samples at one a second, or for the longest log without its samples. */
const MAX_ELEMENTS_HELD = 3_000_000;
const SAYS_NOTHING = /^[\s0.]*$/;

export const RUN = '#run';

export interface XmlFormat {
  /** Labels by the name of an element or attribute. */
  notKept: Map<string, string>;
  /**
   * A global pattern for runs of empty elements that the format reads faster from their source. Of each run the first
   * becomes an element as usual, and the rest the text of one named `RUN`.
   */
  run?: RegExp;
  /** Takes a `dive` as it closes. It is not added to its parent, so that a long log is never in memory as a tree. */
  readDive(dive: XmlElement, entry: Entry): void;
  /** For a format whose dives refer to what may follow them. */
  finish?(root: XmlElement): Steps;
}

export const localName = (name: string): string => name.slice(name.indexOf(':') + 1);

function hasContent(element: XmlElement): boolean {
  return (
    !SAYS_NOTHING.test(element.text) || element.children.some(hasContent) || Object.keys(element.attributes).length > 0
  );
}

/** Builds elements from a parser's events and hands each dive to the format. */
export class TreeBuilder {
  root: XmlElement | null = null;
  /** The names of the open elements, as written. */
  readonly openNames: string[] = [];
  private current: XmlElement | null = null;
  private readonly openDives: { entry: Entry; heldBefore: number }[] = [];
  private held = 0;
  private readonly notSeen: Map<string, string>;
  private readonly format: XmlFormat;
  private readonly log: Log;

  constructor(format: XmlFormat, log: Log) {
    this.format = format;
    this.log = log;
    this.notSeen = new Map(format.notKept);
  }

  open(name: string, getAttributes: () => Record<string, string>): void {
    if (this.openNames.push(name) > LIMITS.xmlDepth) {
      throw new AppError('too_large', `The XML is nested more than ${LIMITS.xmlDepth} levels deep.`);
    }
    if (++this.held > MAX_ELEMENTS_HELD) {
      throw new AppError(
        'too_large',
        `The XML has over ${MAX_ELEMENTS_HELD.toLocaleString('en')} elements in one place.`,
      );
    }
    const local = localName(name);
    // Before the attributes are parsed, so that a fault in them is this dive's.
    if (local === 'dive') this.openDives.push({ entry: new Entry(), heldBefore: this.held - 1 });
    this.current = new XmlElement(local, getAttributes(), this.current);
    this.root ??= this.current;
  }

  /** Whether text is wanted now, which spares the caller the white space between samples. */
  get takesText(): boolean {
    return this.current?.children.length === 0;
  }

  addText(text: string): void {
    if (this.current) this.current.text += text;
  }

  addRun(source: string): void {
    const run = new XmlElement(RUN, {}, this.current);
    run.text = source;
    this.current?.append(run);
  }

  close(): void {
    const element = this.current;
    if (!element) return;
    this.openNames.pop();
    this.current = element.parent;
    if (this.notSeen.has(element.name) && hasContent(element)) this.reportNotKept(element.name);
    for (const name in element.attributes) {
      if (this.notSeen.has(name)) this.reportNotKept(name);
    }
    const dive = element.name === 'dive' ? this.openDives.pop() : undefined;
    if (dive) {
      this.held = dive.heldBefore;
      this.format.readDive(element, dive.entry);
    } else {
      element.parent?.append(element);
    }
  }

  /** Puts a problem on the dive being read. False if there is none. */
  flag(problem: string): boolean {
    this.openDives.at(-1)?.entry.flag(problem);
    return this.openDives.length > 0;
  }

  /** Closes the dives that a fault left open, so that what was read of them is kept. False if there is none. */
  abandonDives(problem: string): boolean {
    const wasInDive = this.openDives.length > 0;
    while (this.flag(problem)) this.close();
    return wasInDive;
  }

  closeDownTo(depth: number): void {
    while (this.openNames.length > depth) this.close();
  }

  private reportNotKept(name: string): void {
    this.log.notKept.add(this.notSeen.get(name) ?? name);
    this.notSeen.delete(name);
  }
}
