import type Check from 'lucide-react-native/icons/check';

import { inks, type Ink } from '@/config/tokens';

/** The default export of `lucide-react-native/icons/<name>`. */
export type Glyph = typeof Check;

const KEEP_SIZE = { flexShrink: 0 };

/** Decoration only: the control or the text beside it carries the name. */
export function Icon({ icon: Drawing, size = 18, tone = 'muted' }: { icon: Glyph; size?: number; tone?: Ink }) {
  return <Drawing size={size} color={inks[tone]} style={KEEP_SIZE} aria-hidden />;
}
