import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactNode, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { IconButton } from '../basics/button.tsx';
import type { IconGlyph } from '../basics/icon.tsx';
import { ListRow } from '../layout/list-row.tsx';
import { Sheet } from './sheet.tsx';

export interface MenuItem {
  label: string;
  description?: string;
  icon?: IconGlyph;
  destructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

interface MenuProps {
  /** Names the button and heads the menu. */
  label: string;
  items: readonly MenuItem[];
  icon?: IconGlyph;
  /** Draws the control that opens the menu, in place of an icon button. */
  trigger?: (open: () => void) => ReactNode;
}

export function Menu({ label, items, icon = Ellipsis, trigger }: MenuProps): ReactNode {
  const [visible, setVisible] = useState(false);
  const chosen = useRef<MenuItem>(null);
  const open = (): void => setVisible(true);

  function runChosen(): void {
    const item = chosen.current;
    chosen.current = null;
    item?.onPress();
  }

  function choose(item: MenuItem): void {
    chosen.current = item;
    setVisible(false);
    // iOS drops a picker or a dialog that is presented while this sheet is still leaving.
    if (Platform.OS !== 'ios') runChosen();
  }

  return (
    <>
      {trigger ? trigger(open) : <IconButton icon={icon} label={label} onPress={open} />}
      <Sheet visible={visible} title={label} padded={false} onClose={() => setVisible(false)} onDismiss={runChosen}>
        <View role="menu" aria-label={label}>
          {items.map((item) => (
            <ListRow
              key={item.label}
              role="menuitem"
              title={item.label}
              subtitle={item.description}
              icon={item.icon}
              destructive={item.destructive}
              disabled={item.disabled}
              trailing={null}
              onPress={() => choose(item)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
