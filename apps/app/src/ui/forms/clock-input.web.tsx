import { type ReactNode, useId, useState } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/theme.tsx';
import { fonts, typeScale } from '../theme/tokens.ts';
import type { ClockInputProps } from './clock-field-props.ts';
import { Field, useBoxStyle } from './field.tsx';

/** Without a limit, a browser lets the year run to six digits. */
const LAST_DATE = '9999-12-31';

export function ClockInput({ mode, value, onChange, min, max, ...field }: ClockInputProps): ReactNode {
  const { colors, dark } = useTheme();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  return (
    <Field {...field} noteId={noteId}>
      <View style={useBoxStyle({ error: field.error, focused })}>
        <input
          type={mode}
          aria-label={field.label}
          aria-invalid={Boolean(field.error)}
          aria-describedby={field.error || field.hint ? noteId : undefined}
          value={value}
          min={min}
          max={mode === 'date' ? (max ?? LAST_DATE) : max}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={{
            flex: 1,
            minWidth: 0,
            height: 46,
            padding: 0,
            border: 0,
            outline: 0,
            background: 'none',
            color: value ? colors.text : colors.muted,
            colorScheme: dark ? 'dark' : 'light',
            fontFamily: fonts.regular,
            fontSize: typeScale.body.fontSize,
          }}
        />
      </View>
    </Field>
  );
}
