import { shadows, type Tone } from '@/config/tokens';

import { Box, Touchable, type BoxProps } from './elements';
import { TONE_CLASSES } from './toneClasses';

interface CardProps extends Omit<BoxProps, 'style'> {
  edge?: Tone;
  /** Drops the padding, for rows that run from side to side. */
  flush?: boolean;
  /** Makes the whole card one button, which must then hold no other. */
  onPress?: () => void;
}

export function Card({ edge, flush, onPress, className = '', ...rest }: CardProps) {
  const edges = edge ? `border-y-line border-r-line border-l-4 ${TONE_CLASSES[edge].edge}` : 'border-line';
  const frame = `rounded-2xl border bg-surface ${edges} ${flush ? 'overflow-hidden' : 'p-4'} ${className}`;
  if (!onPress) return <Box className={frame} style={shadows.card} {...rest} />;
  return (
    <Touchable role="button" onPress={onPress} className={`${frame} active:bg-tint`} style={shadows.card} {...rest} />
  );
}
