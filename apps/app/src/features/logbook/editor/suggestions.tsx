import { foldText } from '@scuba-social/core/common';
import type { Dive } from '@scuba-social/core/logbook';
import type { ReactNode } from 'react';
import { Chip, Row, space } from '../../../ui/index.ts';
import { useRecentDives } from '../queries.ts';

const SHOWN = 4;

interface SuggestionsProps<Item> {
  /** What one of the diver's recent dives has to offer. */
  itemsOf: (dive: Dive) => readonly Item[];
  nameOf: (item: Item) => string;
  typed: string;
  taken?: readonly string[];
  onPick: (item: Item) => void;
}

/** Names from the diver's latest dives that fit what has been typed, a tap away. */
export function Suggestions<Item>({ itemsOf, nameOf, typed, taken = [], onPick }: SuggestionsProps<Item>): ReactNode {
  const wanted = foldText(typed.trim());
  const passed = new Set(['', typed, ...taken]);
  const items: Item[] = [];
  for (const item of (useRecentDives().data ?? []).flatMap(itemsOf)) {
    if (items.length === SHOWN) break;
    if (!passed.has(nameOf(item)) && foldText(nameOf(item)).includes(wanted)) items.push(item);
    passed.add(nameOf(item));
  }
  if (items.length === 0) return null;
  return (
    <Row wrap style={{ columnGap: space.sm }}>
      {items.map((item) => (
        <Chip key={nameOf(item)} label={nameOf(item)} onPress={() => onPick(item)} />
      ))}
    </Row>
  );
}
