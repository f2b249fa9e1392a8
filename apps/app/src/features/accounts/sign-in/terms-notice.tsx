import type { ReactNode } from 'react';
import { useNavigator } from '../../../navigation/index.ts';
import { Button, Column, Row, Text } from '../../../ui/index.ts';

/** Stands beside each button that can create an account. */
export function TermsNotice(): ReactNode {
  const { link } = useNavigator();
  return (
    <Column>
      <Text variant="small" color="muted" align="center">
        By creating an account you accept the terms of use and the community rules.
      </Text>
      <Row justify="center" wrap>
        <Button compact variant="ghost" label="Terms" {...link('Page', { name: 'terms' })} />
        <Button compact variant="ghost" label="Community rules" {...link('Page', { name: 'rules' })} />
        <Button compact variant="ghost" label="Privacy" {...link('Page', { name: 'privacy' })} />
      </Row>
    </Column>
  );
}
