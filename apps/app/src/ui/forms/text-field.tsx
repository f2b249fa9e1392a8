import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, type Ref, useId, useState } from 'react';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';
import { IconButton } from '../basics/button.tsx';
import { Icon, type IconGlyph } from '../basics/icon.tsx';
import { Text } from '../basics/text.tsx';
import { makeStyles, useTheme } from '../theme/theme.tsx';
import { fonts, typeScale } from '../theme/tokens.ts';
import { Field, type FieldProps, useBoxStyle } from './field.tsx';

interface InputProps extends Omit<TextInputProps, 'value' | 'onChange' | 'onChangeText' | 'style'> {
  value: string;
  onChange: (text: string) => void;
  icon?: IconGlyph;
  /** Shown after the text, such as "m". */
  unit?: string;
  /** An IconButton at the end of the box. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export type TextFieldProps = FieldProps & InputProps;

function Input({ onChange, icon, unit, trailing, error, ...input }: InputProps & { error?: string }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[useBoxStyle({ error, focused }), trailing ? styles.withTrailing : null]}>
      {icon && <Icon icon={icon} color="muted" />}
      <TextInput
        placeholderTextColor={colors.muted}
        selectionColor={colors.teal}
        {...input}
        aria-invalid={Boolean(error)}
        onChangeText={onChange}
        onFocus={(event) => {
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          input.onBlur?.(event);
        }}
        style={[styles.input, input.multiline && styles.multiline]}
      />
      {unit ? (
        <Text variant="small" color="muted" style={styles.unit}>
          {unit}
        </Text>
      ) : null}
      {trailing}
    </View>
  );
}

/** With `secureTextEntry`, it also offers to show what was typed. */
export function TextField({ label, hint, error, grow, secureTextEntry, ...input }: TextFieldProps): ReactNode {
  const noteId = useId();
  const [revealed, setRevealed] = useState(false);
  const reveal = secureTextEntry && (
    <IconButton
      icon={revealed ? EyeOff : Eye}
      label={revealed ? 'Hide what I typed' : 'Show what I typed'}
      color="muted"
      onPress={() => setRevealed(!revealed)}
    />
  );
  return (
    <Field label={label} hint={hint} error={error} grow={grow} noteId={noteId}>
      <Input
        aria-label={label}
        aria-describedby={error || hint ? noteId : undefined}
        accessibilityHint={error ?? hint ?? input.unit}
        error={error}
        secureTextEntry={secureTextEntry && !revealed}
        trailing={reveal}
        {...input}
      />
    </Field>
  );
}

export interface NumberFieldProps extends TextFieldProps {
  integer?: boolean;
  /** Offers a minus sign, which the decimal keypad of iOS lacks. */
  signed?: boolean;
}

/** The value is the text as typed, so "18," survives. Read it with `parseTypedNumber` from core. */
export function NumberField({ integer, signed, ...field }: NumberFieldProps): ReactNode {
  const keypad: TextInputProps = signed
    ? { keyboardType: Platform.select({ android: 'numeric', default: 'numbers-and-punctuation' }) }
    : { inputMode: integer ? 'numeric' : 'decimal' };
  return <TextField autoComplete="off" autoCorrect={false} {...keypad} {...field} />;
}

/** The label is not drawn, and is the placeholder unless one is given. */
export function SearchField({ label, grow, ...input }: InputProps & Pick<FieldProps, 'label' | 'grow'>): ReactNode {
  const clear = input.value !== '' && (
    <IconButton icon={X} label="Clear" color="muted" onPress={() => input.onChange('')} />
  );
  return (
    <View style={grow && { flex: 1 }}>
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        icon={Search}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        trailing={clear}
        {...input}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: space.sm,
    fontFamily: fonts.regular,
    fontSize: typeScale.body.fontSize,
    color: colors.text,
    // The box shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 112, paddingVertical: space.md, textAlignVertical: 'top' },
  unit: { flexShrink: 0 },
  withTrailing: { paddingRight: 2 },
}));
