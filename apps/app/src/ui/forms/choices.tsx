import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '../basics/chip.tsx';
import { Icon, type IconGlyph } from '../basics/icon.tsx';
import { Text } from '../basics/text.tsx';
import { Touchable } from '../basics/touchable.tsx';
import { ListRow } from '../layout/list-row.tsx';
import { makeStyles } from '../theme/theme.tsx';
import { TARGET_SIZE } from '../theme/tokens.ts';
import { Field, type FieldProps } from './field.tsx';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconGlyph;
}

export interface ChoiceProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** One of two to four short options, all in view. */
export function SegmentedControl<Value extends string>(props: ChoiceProps<Value> & { hideLabel?: boolean }): ReactNode {
  const { options, value, onChange, hideLabel, ...field } = props;
  const styles = useStyles();
  const segments = (
    <View role="radiogroup" aria-label={field.label} style={styles.track}>
      {options.map((option) => {
        const checked = option.value === value;
        const color = checked ? 'onAccent' : 'text';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={checked}
            feedback={checked ? 'fade' : 'wash'}
            onPress={() => onChange(option.value)}
            style={[styles.segment, checked && styles.checked]}
          >
            {option.icon && <Icon icon={option.icon} size={16} color={color} />}
            <Text variant="label" color={color} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
  return hideLabel ? segments : <Field {...field}>{segments}</Field>;
}

/** One of several options, as rows with room for a description. The label is not drawn. */
export function RadioList<Value extends string>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <ListRow
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          accessibilityHint={option.description}
          title={option.label}
          subtitle={option.description}
          icon={option.icon}
          selected={option.value === value}
          trailing={option.value === value ? <Icon icon={Check} color="teal" /> : null}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

export interface ChipGroupProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  value: readonly Value[];
  onChange: (value: Value[]) => void;
}

/** Any number of options. */
export function ChipGroup<Value extends string>({
  options,
  value,
  onChange,
  ...field
}: ChipGroupProps<Value>): ReactNode {
  const styles = useStyles();
  const toggle = (choice: Value): void =>
    onChange(value.includes(choice) ? value.filter((other) => other !== choice) : [...value, choice]);
  return (
    <Field {...field}>
      <View role="group" aria-label={field.label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            icon={option.icon}
            selected={value.includes(option.value)}
            onPress={() => toggle(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radius.control,
    backgroundColor: colors.sunken,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs + 2,
    minHeight: TARGET_SIZE,
    paddingHorizontal: space.sm,
    borderRadius: radius.control - 2,
  },
  checked: { backgroundColor: colors.teal },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
}));
