import { TopBar } from '@/components/ui/TopBar';

export function PdfPreviewScreen() {
  return <TopBar title="PdfPreview" />;
}
