/// <reference path="./saxen.d.ts" />
import { Parser } from 'saxen';
import { CUT_SHORT, type Log, type Steps, unreadable } from '../reading/log.ts';
import { unescapeXml } from './escaping.ts';
import { localName, TreeBuilder, type XmlFormat } from './tree-builder.ts';

const SLICE_LENGTH = 64 * 1024;
const DIVE_START = /<dive[\s>]/g;
const DIVE_END = '</dive>';

const withUnixNewlines = (text: string): string => (text.includes('\r') ? text.replace(/\r\n?/g, '\n') : text);

/** The name of the outermost element. Refuses a file that declares entities, which no logbook needs. */
export function findRootName(text: string): string | null {
  let rootName: string | null = null;
  const parser = new Parser();
  parser
    .on('attention', (declaration) => {
      if (declaration.includes('<!ENTITY')) throw unreadable('The XML declares entities, which are not expanded.');
    })
    .on('openTag', (name) => {
      rootName = localName(name);
      parser.stop();
    })
    .on('error', () => parser.stop())
    .parse(text);
  return rootName;
}

function nextDiveStart(text: string, from: number): number {
  DIVE_START.lastIndex = from;
  return DIVE_START.exec(text)?.index ?? text.length;
}

/** A parser that feeds the tree, starting inside whatever elements the tree has open. */
class Feed {
  fault: string | null = null;
  tagCount = 0;
  private readonly parser = new Parser();
  private readonly tree: TreeBuilder;

  constructor(tree: TreeBuilder, log: Log) {
    this.tree = tree;
    this.parser
      .write(tree.openNames.map((name) => `<${name}>`).join(''))
      .on('openTag', (name, getAttributes) => {
        this.tagCount++;
        tree.open(name, getAttributes);
      })
      .on('closeTag', () => tree.close())
      .on('text', (text) => tree.takesText && tree.addText(unescapeXml(withUnixNewlines(text))))
      .on('cdata', (text) => tree.takesText && tree.addText(withUnixNewlines(text)))
      .on('warn', ({ message }) => {
        if (tree.openNames.length === 0 || tree.flag(CUT_SHORT.entry)) return;
        log.warnings.add(`The XML is damaged outside the dives (${message}), so some details may be missing.`);
      })
      .on('error', ({ message }) => {
        this.fault ??= message;
      });
  }

  write(slice: string, runs: RegExp | undefined): void {
    let from = 0;
    for (const { 0: run, index } of runs ? slice.matchAll(runs) : []) {
      const firstLength = run.indexOf('>') + 1;
      this.parser.write(slice.slice(from, index));
      const tagsBefore = this.tagCount;
      this.parser.write(run.slice(0, firstLength));
      from = index + firstLength;
      // No element opened, so the run is inside a comment or CDATA.
      if (this.tagCount === tagsBefore) break;
      this.tree.addRun(run.slice(firstLength));
      from = index + run.length;
    }
    this.parser.write(slice.slice(from));
  }

  end(): void {
    this.parser.end();
  }
}

/** A slice ends before a tag, since saxen misreads one that is cut inside an attribute. */
function nextTagStart(text: string, from: number): number {
  const index = text.indexOf('<', from);
  return index < 0 ? text.length : index;
}

/** Reads XML in slices. After a fault it goes on from the end of the dive, so that one bad entry costs no other. */
export function* readXml(text: string, format: XmlFormat, log: Log): Steps {
  const tree = new TreeBuilder(format, log);
  let feed = new Feed(tree, log);
  let leastLength = 1;
  let diveStart = 0;
  for (let from = 0; from < text.length; ) {
    if (diveStart < from + leastLength) diveStart = nextDiveStart(text, from + leastLength);
    const to = nextTagStart(text, Math.min(diveStart, from + leastLength + SLICE_LENGTH));
    const tagsBefore = feed.tagCount;
    feed.write(text.slice(from, to), format.run);
    // saxen scans an unclosed comment again with every slice. Doubling them keeps that linear.
    leastLength = feed.tagCount === tagsBefore ? 2 * (to - from) : 1;
    if (feed.fault) {
      log.warnings.add(`The XML is damaged (${feed.fault}). What could be read was kept.`);
      const wasInDive = tree.abandonDives(CUT_SHORT.entry);
      if (!wasInDive) tree.closeDownTo(1);
      feed = new Feed(tree, log);
      const nextDive = nextDiveStart(text, to);
      const diveEnd = wasInDive ? text.slice(from, nextDive).lastIndexOf(DIVE_END) : -1;
      from = diveEnd < 0 ? nextDive : from + diveEnd + DIVE_END.length;
    } else {
      from = to;
    }
    yield from / text.length;
  }
  feed.end();
  if (feed.fault) log.warnings.add(CUT_SHORT.file);
  tree.abandonDives(CUT_SHORT.entry);
  tree.closeDownTo(0);
  if (tree.root && format.finish) yield* format.finish(tree.root);
}
