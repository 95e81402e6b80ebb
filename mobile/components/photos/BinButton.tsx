import Trash from 'lucide-react-native/icons/trash';

import { IconButton } from '@/components/ui/IconButton';
import type { PressHandler } from '@/components/ui/useSinglePress';

/** Ends a photo's row. It overhangs the gutter, so that the icon lines up with the content's edge. */
export function BinButton({ label, onPress }: { label: string; onPress: PressHandler }) {
  return <IconButton icon={Trash} tone="danger" size={20} label={label} onPress={onPress} className="-mr-[12px]" />;
}
