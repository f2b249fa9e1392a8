import { type ReactNode, useState } from 'react';
import { Button, type ButtonProps } from '../../ui/index.ts';
import { type DecisionProps, DecisionSheet } from './decision-sheet.tsx';

interface DecisionButtonProps extends Pick<ButtonProps, 'label' | 'icon' | 'variant'> {
  decision: DecisionProps;
}

/** A decision that needs a reason. */
export function DecisionButton({ decision, ...button }: DecisionButtonProps): ReactNode {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button compact {...button} onPress={() => setAsking(true)} />
      {isAsking && <DecisionSheet {...decision} onClose={() => setAsking(false)} />}
    </>
  );
}
