import { cardTitle, VERIFY_STATUS_LABELS } from '@scuba-social/core/certifications';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useNavigator, useParams, useSetParams } from '../../../navigation/index.ts';
import {
  Button,
  Column,
  EmptyState,
  makeStyles,
  QueryView,
  Screen,
  Skeleton,
  SplitView,
  Touchable,
  useIsWide,
} from '../../../ui/index.ts';
import { CardFaceView } from '../card-face.tsx';
import { useCertifications } from '../queries.ts';
import { CardView } from './card-screen.tsx';

export function CertificationsScreen(): ReactNode {
  const styles = useStyles();
  const { link } = useNavigator();
  const wide = useIsWide();
  const selectedId = useParams('Certifications')?.selected;
  const setParams = useSetParams('Certifications');
  const wallet = useCertifications();
  const selected = wallet.data?.find(({ id }) => id === selectedId) ?? wallet.data?.[0];
  const add = { variant: 'primary', icon: Plus, ...link('CertificationEditor') } as const;

  const list = (
    <Screen
      title="Certifications"
      actions={selected && <Button label="Add" accessibilityLabel="Add a card" compact {...add} />}
    >
      <QueryView query={wallet} skeleton={<Skeleton height={224} />}>
        {(cards) =>
          cards.length === 0 ? (
            <EmptyState
              title="Leave the plastic at home"
              message="Keep your cards from any agency here, and check in with a QR code, even with no signal."
            >
              <Button label="Add a card" {...add} />
            </EmptyState>
          ) : (
            <Column gap="sm">
              {cards.map((card) => (
                <Touchable
                  key={card.id}
                  feedback="fade"
                  aria-label={`${cardTitle(card)}, ${VERIFY_STATUS_LABELS[card.verifyStatus]}`}
                  style={[styles.slot, wide && card === selected && styles.selected]}
                  {...(wide
                    ? { onPress: () => setParams({ selected: card.id }) }
                    : link('Certification', { id: card.id }))}
                >
                  <CardFaceView card={card} />
                </Touchable>
              ))}
            </Column>
          )
        }
      </QueryView>
    </Screen>
  );
  return selected ? (
    <SplitView list={list} detail={<CardView key={selected.id} card={selected} besideWallet />} />
  ) : (
    list
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  slot: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.card + 4 },
  selected: { borderColor: colors.teal },
}));
