import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useNavigator } from '../../../navigation/index.ts';
import { Menu, type MenuItem } from '../../../ui/index.ts';

export function LogMenu(): ReactNode {
  const { navigate } = useNavigator();
  const items: MenuItem[] = [{ label: 'Bin', icon: Trash, onPress: () => navigate('Bin') }];
  return <Menu label="More" items={items} />;
}
