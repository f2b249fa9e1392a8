import { CONTENT_NOUNS, type ContentRef } from '@scuba-social/core/moderation';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useNavigator } from '../../navigation/index.ts';
import { IconButton, type MenuItem } from '../../ui/index.ts';

/** For the menu of anything that someone else wrote. */
export function useFlagItem({ type, id }: ContentRef, noun: string = CONTENT_NOUNS[type]): MenuItem {
  const { navigate } = useNavigator();
  return { label: `Flag ${noun}`, icon: Flag, onPress: () => navigate('Flag', { type, id }) };
}

/** For something that has no menu. */
export function FlagButton(content: ContentRef): ReactNode {
  const { label, onPress } = useFlagItem(content);
  return <IconButton icon={Flag} label={label} color="muted" onPress={onPress} />;
}
