import { WebView } from 'react-native-webview';

// The web view hands any address outside this list to the system's browser, so all must reach the check below.
const EVERY_ORIGIN = ['*'];

/** Shows the report and can do nothing else: no script runs, and no address opens. */
export function ReportView({ html, onCrash }: { html: string; onCrash: () => void }) {
  return (
    <WebView
      aria-label="Report"
      source={{ html }}
      javaScriptEnabled={false}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      allowsLinkPreview={false}
      setSupportMultipleWindows={false}
      setBuiltInZoomControls
      onContentProcessDidTerminate={onCrash}
      onRenderProcessGone={onCrash}
    />
  );
}
