import HardDrive from 'lucide-react-native/icons/hard-drive';

import { Banner } from '@/components/ui/Banner';
import { useLowStorage } from '@/hooks/useLowStorage';

const MEGABYTE = 1024 * 1024;

/** A strip for the top of a screen, or with `boxed` a note inside a sheet. Nothing while there is room. */
export function StorageWarning({ boxed }: { boxed?: boolean }) {
  const free = useLowStorage();
  if (free === null) return null;
  return (
    <Banner
      strip={!boxed}
      tone="warning"
      icon={HardDrive}
      message={`Storage is low: ${Math.floor(free / MEGABYTE)} MB free. Free some space so that answers and photos can be saved.`}
    />
  );
}
