import { Box } from './elements';
import { Text } from './Text';

export interface BarTitleProps {
  title: string;
  subtitle?: string;
}

/** The light text of a dark bar. It takes the room that the bar's buttons leave. */
export function BarTitle({ title, subtitle }: BarTitleProps) {
  return (
    <Box className="flex-1">
      <Text variant={subtitle ? 'subtitle' : 'title'} weight="bold" tone="inverse" heading={1} numberOfLines={1}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" tone="inverseMuted" numberOfLines={1}>
          {subtitle}
        </Text>
      ) : null}
    </Box>
  );
}
