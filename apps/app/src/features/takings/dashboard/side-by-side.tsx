import type { ReactNode } from 'react';
import { Column, Row, useIsWide } from '../../../ui/index.ts';

/** Two columns on a desk, and one on a phone. */
export function SideBySide({ first, second }: { first: ReactNode; second: ReactNode }): ReactNode {
  if (!useIsWide()) {
    return (
      <>
        {first}
        {second}
      </>
    );
  }
  return (
    <Row gap="xl" align="flex-start">
      <Column grow gap="xl">
        {first}
      </Column>
      <Column grow gap="xl">
        {second}
      </Column>
    </Row>
  );
}
