import type { SigningLink } from '@scuba-social/core/waivers';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { Button, Column, formatInstant, Sheet, shareWithToast, Text, TextField } from '../../ui/index.ts';
import { ScannableCode } from '../scanner/index.ts';

interface LinkSheetProps {
  name: string;
  link: SigningLink;
  onClose: () => void;
}

export function LinkSheet({ name, link, onClose }: LinkSheetProps): ReactNode {
  const share = (): Promise<void> => shareWithToast(link.url, 'Link copied');
  return (
    <Sheet
      visible
      title={`Signing link for ${name}`}
      onClose={onClose}
      footer={<Button label="Share link" icon={Share2} variant="primary" onPress={share} />}
    >
      <Text color="muted">They scan this or open the link, and need no account. A guardian signs for a minor.</Text>
      <Column align="center">
        <ScannableCode label={`QR code of the signing link for ${name}`} code={link.url} />
      </Column>
      <TextField
        label="Signing link"
        hint={`It works until ${formatInstant(link.expiresAt, 'dayMonth')}.`}
        value={link.url}
        onChange={() => undefined}
        readOnly
        selectTextOnFocus
      />
    </Sheet>
  );
}
