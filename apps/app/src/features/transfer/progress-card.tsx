import type { ReactNode } from 'react';
import { Button, Card, Figure, ProgressBar, Row, Text } from '../../ui/index.ts';
import type { TaskProgress } from './use-task.ts';

export function ProgressCard({ progress, onCancel }: { progress: TaskProgress; onCancel: () => void }): ReactNode {
  return (
    <Card gap="lg">
      <Row justify="space-between" gap="md">
        <Text variant="heading" role="status">
          {progress.label}
        </Text>
        <Figure value={Math.floor(progress.done * 100)} unit="%" />
      </Row>
      <ProgressBar label={progress.label} value={progress.done} />
      <Button label="Cancel" onPress={onCancel} />
    </Card>
  );
}
