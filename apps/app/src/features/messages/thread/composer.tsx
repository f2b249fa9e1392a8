import { LIMITS } from '@scuba-social/core/common';
import { MAX_MESSAGE_PHOTOS } from '@scuba-social/core/messages';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { type ReactNode, useState } from 'react';
import { Platform, TextInput, type TextInputKeyPressEvent, View } from 'react-native';
import { useAccount } from '../../../account/index.ts';
import { pickPhotos } from '../../../platform/photo-picker/index.ts';
import {
  errorMessage,
  FieldNote,
  IconButton,
  makeStyles,
  Row,
  TARGET_SIZE,
  Text,
  toast,
  typeScale,
  useIsWide,
  useTheme,
} from '../../../ui/index.ts';
import { PhotosField } from '../../photos/index.ts';
import { type Draft, messagesModule } from '../sender.ts';

const BLANK: Draft = { text: '', photoIds: [] };
const MAX_LINES = 5;
const TOO_LONG = `Use at most ${LIMITS.textLength.toLocaleString('en')} characters.`;

const complain = (message: string): void => toast(message, { tone: 'danger' });

export function Composer({ conversationId }: { conversationId: string }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const sendsOnEnter = useIsWide() && Platform.OS === 'web';
  const account = useAccount();
  const sender = account.service(messagesModule);
  const latest = (): Draft => sender.drafts.get(conversationId) ?? BLANK;
  const [{ text, photoIds }, setDraft] = useState(latest);
  const [focused, setFocused] = useState(false);
  const isTooLong = text.length > LIMITS.textLength;

  function change(changes: Partial<Draft>): void {
    sender.drafts.set(conversationId, { ...latest(), ...changes });
    setDraft(latest());
  }

  function send(): void {
    const draft = latest();
    if (isTooLong || (draft.text.trim() === '' && draft.photoIds.length === 0)) return;
    change(BLANK);
    sender.add(conversationId, { ...draft, text: draft.text.trim() }).catch((error: unknown) => {
      change(draft);
      complain(errorMessage(error));
    });
  }

  async function attach(): Promise<void> {
    for (const { bytes } of await pickPhotos({ limit: MAX_MESSAGE_PHOTOS, onRefused: complain })) {
      const id = await account.photos.hold(bytes);
      change({ photoIds: [...latest().photoIds, id] });
    }
  }

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    send();
  }

  return (
    <>
      {photoIds.length > 0 && (
        <PhotosField limit={MAX_MESSAGE_PHOTOS} value={photoIds} onChange={(ids) => change({ photoIds: ids })} />
      )}
      <Row gap="xs" align="flex-end">
        {photoIds.length === 0 && (
          <IconButton
            icon={ImagePlus}
            label="Add photos"
            color="teal"
            onPress={() => attach().catch((error: unknown) => complain(errorMessage(error)))}
          />
        )}
        <View style={[styles.box, focused && styles.focused]}>
          {/* A browser's field does not grow with its text, so an unseen copy gives the box its height. */}
          <Text aria-hidden numberOfLines={MAX_LINES} style={[styles.text, styles.unseen]}>{`${text}\u200b`}</Text>
          <TextInput
            multiline
            aria-label="Message"
            placeholder="Message"
            placeholderTextColor={colors.muted}
            selectionColor={colors.teal}
            value={text}
            onChangeText={(typed) => change({ text: typed })}
            onKeyPress={sendsOnEnter ? sendOnEnter : undefined}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            style={[styles.text, styles.input]}
          />
        </View>
        <IconButton
          icon={SendHorizontal}
          label="Send"
          color="coral"
          disabled={isTooLong || (text.trim() === '' && photoIds.length === 0)}
          onPress={send}
        />
      </Row>
      {isTooLong && <FieldNote error={TOO_LONG} />}
    </>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  box: {
    flex: 1,
    minHeight: TARGET_SIZE,
    borderRadius: TARGET_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  focused: { borderColor: colors.teal, boxShadow: `0 0 0 1px ${colors.teal}` },
  text: { ...typeScale.body, paddingHorizontal: space.lg, paddingTop: 9, paddingBottom: 9 },
  unseen: { opacity: 0 },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
    textAlignVertical: 'top',
  },
}));
