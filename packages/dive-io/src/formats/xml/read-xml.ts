/// <reference path="./saxen.d.ts" />
import { Parser } from 'saxen';
import { type Log, type Steps, unreadable } from '../reading/log.ts';
import { unescapeXml } from './escaping.ts';
import { localName, TreeBuilder, type XmlFormat } from './tree-builder.ts';

const SLICE_LENGTH = 64 * 1024;
const DIVE_START = /<(?:\w{1,20}:)?dive[\s>]/g;
const DAMAGED_ENTRY = 'The entry is damaged or cut short, so some of it may be missing.';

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
  readonly parser = new Parser();

  constructor(tree: TreeBuilder, log: Log) {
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
        if (tree.openNames.length === 0 || tree.flag(DAMAGED_ENTRY)) return;
        log.warnings.add(`The XML is damaged outside the dives (${message}), so some details may be missing.`);
      })
      .on('error', ({ message }) => {
        this.fault ??= message;
      });
  }
}

/** Reads XML in slices. After a fault it goes on from the next dive, so that one bad entry costs no other. */
export function* readXml(text: string, format: XmlFormat, log: Log): Steps {
  const tree = new TreeBuilder(format, log);
  let feed = new Feed(tree, log);
  let sliceLength = SLICE_LENGTH;
  let diveStart = 0;
  for (let from = 0; from < text.length; ) {
    if (diveStart <= from) diveStart = nextDiveStart(text, from + 1);
    // A slice ends before a tag, since saxen misreads one that is cut inside an attribute.
    const tagStart =
      diveStart - from > sliceLength || sliceLength > SLICE_LENGTH ? text.indexOf('<', from + sliceLength) : diveStart;
    const to = tagStart < 0 ? text.length : tagStart;
    const tagsBefore = feed.tagCount;
    feed.parser.write(text.slice(from, to));
    // saxen scans an unclosed comment again with every slice. Doubling keeps that linear.
    sliceLength = feed.tagCount === tagsBefore && tree.root ? sliceLength * 2 : SLICE_LENGTH;
    from = to;
    if (feed.fault) {
      log.warnings.add(`The XML is damaged (${feed.fault}). What could be read was kept.`);
      if (tree.flag(DAMAGED_ENTRY)) tree.abandonDives(DAMAGED_ENTRY);
      else tree.closeDownTo(1);
      feed = new Feed(tree, log);
      from = nextDiveStart(text, to);
    }
    yield from / text.length;
  }
  feed.parser.end();
  if (feed.fault) log.warnings.add('The file is cut short or damaged. What could be read was kept.');
  tree.abandonDives(DAMAGED_ENTRY);
  tree.closeDownTo(0);
  if (tree.root && format.finish) yield* format.finish(tree.root);
}
