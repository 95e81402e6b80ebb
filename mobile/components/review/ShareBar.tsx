import Share from 'lucide-react-native/icons/share-2';
import { useRef, useState } from 'react';
import { Platform, type View } from 'react-native';

import { useToast } from '@/components/context/ToastContext';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { sharePdf } from '@/services/device/pdf';
import type { PdfRequest } from '@/services/device/pdfRequest';

const FAILED = 'The PDF could not be made. Close other apps, free some space and try again.';

/** Says nothing afterwards, because a cancelled share sheet closes just as a used one does. */
export function ShareBar({ report }: { report: PdfRequest }) {
  const toast = useToast();
  const button = useRef<View>(null);
  const [sharing, setSharing] = useState(false);
  const share = async () => {
    setSharing(true);
    const request = { ...report };
    // An iPad points its share sheet at the button. The measure is taken before the call returns.
    if (Platform.OS === 'ios') {
      button.current?.measureInWindow((x, y, width, height) => (request.anchor = { x, y, width, height }));
    }
    await sharePdf(request).catch(() => toast({ tone: 'danger', message: FAILED }));
    setSharing(false);
  };
  return (
    <BottomBar>
      <Button
        ref={button}
        label="Share"
        icon={Share}
        busy={sharing}
        onPress={share}
        className="grow md:min-w-48 md:grow-0"
      />
    </BottomBar>
  );
}
