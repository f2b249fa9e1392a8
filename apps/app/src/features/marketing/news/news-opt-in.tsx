import type { ReactNode } from 'react';
import { useMe } from '../../../session/index.ts';
import { CheckboxRow, ListGroup } from '../../../ui/index.ts';
import { useNewsToggle } from './use-shop-news.ts';

/** For a checkout. It starts unticked, unless the diver has opted in before. */
export function NewsOptIn({ operatorId, operatorName }: { operatorId: string; operatorName: string }): ReactNode {
  const toggle = useNewsToggle(operatorId);
  if (!useMe().email) return null;
  return (
    <ListGroup>
      <CheckboxRow
        inset
        label={`E-mail me news and offers from ${operatorName}`}
        hint="Optional. You can unsubscribe at any time."
        {...toggle}
      />
    </ListGroup>
  );
}
