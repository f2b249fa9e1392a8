import type { ReactNode } from 'react';
import { useNavigator, useParams } from '../../../navigation/index.ts';
import { DiveView } from './dive-view.tsx';

export function DiveScreen(): ReactNode {
  const { id } = useParams('Dive');
  return <DiveView id={id} onGone={useNavigator().goBack} />;
}
