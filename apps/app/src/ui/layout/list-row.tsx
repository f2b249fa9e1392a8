import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconGlyph } from '../basics/icon.tsx';
import { Text } from '../basics/text.tsx';
import { Touchable, type TouchableProps } from '../basics/touchable.tsx';
import { makeStyles } from '../theme/theme.tsx';
import { Card } from './card.tsx';
import { Column, Divider } from './stack.tsx';

interface ListRowProps extends Omit<TouchableProps, 'children' | 'feedback'> {
  title: string;
  subtitle?: string;
  icon?: IconGlyph;
  leading?: ReactNode;
  /** Text at the end of the row. */
  value?: string;
  /** Stands in place of the chevron; `null` shows neither. In a row that can be pressed, it must not be a control. */
  trailing?: ReactNode;
  selected?: boolean;
  destructive?: boolean;
}

export function ListRow(props: ListRowProps): ReactNode {
  const { title, subtitle, icon, leading, value, trailing, selected, destructive, style, ...touch } = props;
  const styles = useStyles();
  const rowStyle = [styles.row, selected && styles.selected, style];
  const content = (
    <>
      {icon ? <Icon icon={icon} size={22} color={destructive ? 'danger' : 'teal'} /> : leading}
      <Column grow>
        <Text color={destructive ? 'danger' : 'text'}>{title}</Text>
        {subtitle ? (
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {value ? (
        <Text color="muted" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing === undefined && touch.onPress && !destructive ? <Icon icon={ChevronRight} color="muted" /> : trailing}
    </>
  );
  if (!touch.onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable {...touch} feedback={selected ? 'fade' : 'wash'} style={rowStyle}>
      {content}
    </Touchable>
  );
}

/** Rows on one card, with a hairline between them. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card padding="none">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  selected: { backgroundColor: colors.tealTint },
  value: { maxWidth: '55%' },
}));
