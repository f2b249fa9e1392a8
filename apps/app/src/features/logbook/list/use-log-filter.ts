import { useEffect, useMemo, useState } from 'react';
import * as z from 'zod';
import { useParams, useSetParams } from '../../../navigation/index.ts';
import type { LogFilter } from '../store/dive-queries.ts';

/** The list follows each keystroke; the address bar can wait for a pause. */
const URL_DELAY_MS = 600;

const dateOrNothing = (text: string | undefined): string | undefined => z.iso.date().safeParse(text).data;

export interface LogFilterState {
  filter: LogFilter;
  isFiltered: boolean;
  setText(text: string): void;
  set(change: Omit<LogFilter, 'text' | 'shelf'>): void;
  clear(): void;
}

/** The log's search and filters, which live in its URL. */
export function useLogFilter(): LogFilterState {
  const { q, from, to, favourites, trip, tag } = useParams('Log');
  const setParams = useSetParams('Log');
  const [text, setText] = useState(q ?? '');

  useEffect(() => {
    if (text === (q ?? '')) return;
    const timer = setTimeout(() => setParams({ q: text || undefined }), URL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text, q, setParams]);

  const filter = useMemo(
    () => ({ text, from: dateOrNothing(from), to: dateOrNothing(to), favourites: favourites === 'yes', trip, tag }),
    [text, from, to, favourites, trip, tag],
  );
  const set: LogFilterState['set'] = ({ favourites: only = filter.favourites, ...change }) =>
    setParams({ ...change, favourites: only ? 'yes' : undefined });

  return {
    filter,
    isFiltered: Object.values(filter).some(Boolean),
    setText,
    set,
    clear() {
      setText('');
      set({ from: undefined, to: undefined, favourites: false, trip: undefined, tag: undefined });
    },
  };
}
