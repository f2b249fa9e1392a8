import { FAMILIES, type Family } from '@scuba-social/dive-io/computers';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactNode } from 'react';
import { Column, Disclosure, Text } from '../../../ui/index.ts';

const modelsOf = ({ models, maker }: Family): string =>
  models.map(({ name }) => name.replace(`${maker} `, '')).join(', ');

export function BluetoothHints(): ReactNode {
  return (
    <Disclosure title="How to switch on Bluetooth" summary="Steps and models for each maker" icon={CircleQuestionMark}>
      {FAMILIES.map((family) => (
        <Column key={family.id} gap="xs">
          <Text variant="strong">{family.maker}</Text>
          <Text variant="small">{family.bluetoothHint}</Text>
          <Text variant="caption" color="muted">
            {modelsOf(family)}
          </Text>
        </Column>
      ))}
    </Disclosure>
  );
}
