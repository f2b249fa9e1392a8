import type { ReactNode, Ref } from 'react';
import {
  type GestureResponderEvent,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { makeStyles } from '../theme/theme.tsx';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?: (() => void) | undefined;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** How hovering shows: `wash` tints a clear ground, `fade` dims a filled one. */
  feedback?: 'wash' | 'fade';
  /** Makes it a real link on the web, which can be copied or opened in a new tab. */
  href?: string;
  ref?: Ref<View>;
}

function opensElsewhere({ nativeEvent }: GestureResponderEvent): boolean {
  const click = nativeEvent as unknown as MouseEvent;
  return click.metaKey || click.ctrlKey || click.shiftKey;
}

/** The base of everything that can be pressed. It is a button unless given another role. */
export function Touchable({ feedback = 'wash', style, href, onPress, ...rest }: TouchableProps): ReactNode {
  const styles = useStyles();
  const role = rest.role ?? (href ? 'link' : 'button');

  function press(event: GestureResponderEvent): void {
    if (href && Platform.OS === 'web') {
      if (opensElsewhere(event)) return;
      event.preventDefault();
    }
    onPress?.();
  }

  // react-native-web answers the space bar on buttons only.
  function pressOnSpace(event: KeyboardEvent): void {
    if (event.key !== ' ' || role === 'button' || role === 'link' || rest.disabled) return;
    event.preventDefault();
    onPress?.();
  }

  return (
    <Pressable
      {...rest}
      {...(Platform.OS === 'web' && { href, onKeyDown: pressOnSpace })}
      role={role}
      onPress={press}
      style={({ hovered, pressed }) => [
        style,
        (hovered || (pressed && feedback === 'wash')) && styles[feedback],
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  wash: { backgroundColor: colors.hover },
  // Unlike opacity, this keeps the text's contrast.
  fade: { filter: 'brightness(0.95)' },
  pressed: { opacity: 0.75 },
  disabled: { opacity: 0.5 },
}));
