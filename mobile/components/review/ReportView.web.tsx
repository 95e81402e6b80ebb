const FILL = { flex: 1, width: '100%', border: 0 };

/** An empty sandbox allows nothing: no script, form, pop-up or navigation of the app. */
export function ReportView({ html }: { html: string; onCrash: () => void }) {
  return <iframe title="Report" sandbox="" srcDoc={html} style={FILL} />;
}
