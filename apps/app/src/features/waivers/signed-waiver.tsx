import type { SignedWaiver } from '@scuba-social/core/waivers';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import {
  Badge,
  Disclosure,
  formatInstant,
  formatWallClock,
  ListGroup,
  ListRow,
  Row,
  Section,
  Text,
} from '../../ui/index.ts';

export function SignedWaiverView({ waiver, timeZone }: { waiver: SignedWaiver; timeZone: string }): ReactNode {
  const { form, answers, emergencyContact, signedName, guardianRelation, clearance } = waiver;
  const when = (instant: string): string => formatInstant(instant, 'dateTime', timeZone);
  const rows = form.questions.map((question, index) => ({ number: index + 1, question, isYes: answers[index] }));
  return (
    <>
      {rows.length > 0 && (
        <Section title="Medical answers">
          <ListGroup>
            {rows.map(({ number, question, isYes }) => (
              <Row key={number} gap="md" padding="md" align="flex-start">
                <Text style={{ flex: 1 }}>{question}</Text>
                <Badge label={isYes ? 'Yes' : 'No'} tone={isYes ? 'warning' : 'neutral'} />
              </Row>
            ))}
          </ListGroup>
        </Section>
      )}
      <ListGroup>
        {clearance && (
          <ListRow
            title={`Cleared by ${clearance.doctor} on ${formatWallClock(clearance.issuedOn)}`}
            subtitle={`Recorded by ${clearance.recordedBy}, ${when(clearance.recordedAt)}`}
          />
        )}
        <ListRow
          title={`Signed by ${signedName}${guardianRelation ? ` (${guardianRelation})` : ''}`}
          subtitle={when(waiver.signedAt)}
        />
        <ListRow title={formatWallClock(waiver.birthDate)} subtitle="Date of birth" />
        <ListRow title={`${emergencyContact.name}, ${emergencyContact.phone}`} subtitle="Emergency contact" />
      </ListGroup>
      <Disclosure icon={FileText} title={form.title} summary={`Version ${form.version}, as signed`}>
        <Text selectable>{form.text}</Text>
      </Disclosure>
    </>
  );
}
