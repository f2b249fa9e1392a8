import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { Icon, type IconGlyph } from '../basics/icon.tsx';
import { Text } from '../basics/text.tsx';
import { Card } from './card.tsx';
import { ListRow } from './list-row.tsx';
import { Column, Divider, Row } from './stack.tsx';

interface SectionProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <Column gap="md">
      <Row gap="sm" justify="space-between">
        <Text variant="heading" heading={2}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}

interface DisclosureProps {
  title: string;
  /** What is inside, shown while folded. */
  summary?: string;
  icon?: IconGlyph;
  defaultOpen?: boolean;
  /** Unfolds it when this turns true, so that a field's error is never hidden. */
  forceOpen?: boolean;
  children: ReactNode;
}

/** The part of a form that most people skip, folded away. */
export function Disclosure({ title, summary, icon, defaultOpen, forceOpen, children }: DisclosureProps): ReactNode {
  const [open, setOpen] = useState(defaultOpen ?? false);
  if (forceOpen && !open) setOpen(true);
  return (
    <Card padding="none">
      <ListRow
        title={title}
        subtitle={open ? undefined : summary}
        icon={icon}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        trailing={<Icon icon={open ? ChevronUp : ChevronDown} color="muted" />}
      />
      {open && (
        <>
          <Divider />
          <Column gap="lg" padding="lg">
            {children}
          </Column>
        </>
      )}
    </Card>
  );
}
