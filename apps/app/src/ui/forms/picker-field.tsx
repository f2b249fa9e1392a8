import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { Icon, type IconGlyph } from '../basics/icon.tsx';
import { Text } from '../basics/text.tsx';
import { Touchable } from '../basics/touchable.tsx';
import { Field, type FieldProps, useBoxStyle } from './field.tsx';

interface PickerFieldProps extends FieldProps {
  /** The current choice in words. */
  text: string | undefined;
  placeholder?: string;
  icon?: IconGlyph;
  onPress: () => void;
}

/** A field that shows a choice and opens a picker of your own. Its accessible name is "Label: choice". */
export function PickerField({ text, placeholder = 'Choose', icon, onPress, ...field }: PickerFieldProps): ReactNode {
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${text || placeholder}`}
        aria-haspopup="dialog"
        onPress={onPress}
        style={useBoxStyle({ error: field.error })}
      >
        {icon && <Icon icon={icon} color="muted" />}
        <Text color={text ? 'text' : 'muted'} numberOfLines={2} style={{ flex: 1 }}>
          {text || placeholder}
        </Text>
        <Icon icon={ChevronDown} color="muted" />
      </Touchable>
    </Field>
  );
}
