import type { Stamp } from '@scuba-social/core/logbook';
import StampGlyph from 'lucide-react-native/icons/stamp';
import type { ReactNode } from 'react';
import { useNavigator } from '../../../navigation/index.ts';
import { ListGroup, ListRow } from '../../../ui/index.ts';

export function DiveStamp({ stamp: { operatorId, operatorName, guide, current } }: { stamp: Stamp }): ReactNode {
  const { link } = useNavigator();
  const facts = [guide && `Guide: ${guide}`, current && `Current: ${current}`].filter(Boolean).join(' · ');
  return (
    <ListGroup>
      <ListRow
        icon={StampGlyph}
        title={`Stamped by ${operatorName}`}
        subtitle={[facts, 'Changing the date or the site removes the stamp.'].filter(Boolean).join('\n')}
        {...link('Shop', { id: operatorId })}
      />
    </ListGroup>
  );
}
