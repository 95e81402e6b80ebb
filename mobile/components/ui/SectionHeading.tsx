import { formatCount } from '@site-audit/core';

import { Text } from './Text';

export function SectionHeading({
  title,
  count,
  className = '',
}: {
  title: string;
  count?: number;
  className?: string;
}) {
  return (
    <Text
      variant="caption"
      weight="semibold"
      tone="muted"
      heading={2}
      className={`uppercase tracking-wide ${className}`}
    >
      {count === undefined ? title : `${title} · ${formatCount(count)}`}
    </Text>
  );
}
