import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Trash from 'lucide-react-native/icons/trash-2';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { useNavigator } from '../../../navigation/index.ts';
import { Menu, type MenuItem } from '../../../ui/index.ts';

export function LogMenu(): ReactNode {
  const { navigate } = useNavigator();
  const items: MenuItem[] = [
    { label: 'Import from computer', icon: Watch, onPress: () => navigate('Computer') },
    { label: 'Import a logbook', icon: FileDown, onPress: () => navigate('Import') },
    { label: 'Export', icon: FileUp, onPress: () => navigate('Export') },
    { label: 'Organise', icon: ListChecks, onPress: () => navigate('Organise') },
    { label: 'Bin', icon: Trash, onPress: () => navigate('Bin') },
  ];
  return <Menu label="More" items={items} />;
}
