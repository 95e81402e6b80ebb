import { PickerList, type PickerListProps } from './PickerList';
import { Sheet, type SheetProps } from './Sheet';

/** Choosing doesn't close it, so that one sheet can take several steps. Give each step its own `key`. */
export function PickerSheet({
  visible,
  onClose,
  subtitle,
  footer,
  ...list
}: PickerListProps & Pick<SheetProps, 'visible' | 'onClose' | 'subtitle' | 'footer'>) {
  return (
    <Sheet fill visible={visible} onClose={onClose} title={list.title} subtitle={subtitle} footer={footer}>
      <PickerList {...list} />
    </Sheet>
  );
}
