import type { Attachment } from '@scuba-social/core/messages';
import type { ReactNode } from 'react';
import { Card, Column, Text } from '../../../ui/index.ts';

export function AttachmentCard({ attachment: { title, sections } }: { attachment: Attachment }): ReactNode {
  return (
    <Card gap="md">
      <Text variant="strong">{title}</Text>
      {sections.map(({ heading, rows }) => (
        <Column key={heading} gap="xs">
          <Text variant="overline" color="teal">
            {heading}
          </Text>
          {rows.map(({ label, value }) => (
            <Column key={label + value}>
              <Text variant="caption" color="muted">
                {label}
              </Text>
              <Text variant="small" selectable>
                {value}
              </Text>
            </Column>
          ))}
        </Column>
      ))}
    </Card>
  );
}
