import { formatCount, formatScore, type Tally } from '@site-audit/core';

import { Box } from '@/components/ui/elements';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';

import { useFollowingState } from './QuestionnaireContext';

export function formatProgress({ answered, visible }: Tally): string {
  return `${formatCount(answered)} of ${formatCount(visible)}`;
}

export function Progress() {
  const tally = useFollowingState((state) => state.tally);
  return (
    <Box className="flex-row flex-wrap items-center gap-x-3 px-[16px] py-[10px]">
      <Text variant="small" tone="muted" testID="progress">
        {formatProgress(tally)}
      </Text>
      <ProgressBar label="Questions answered" value={tally.answered} max={tally.visible} className="grow basis-8" />
      <Text variant="label" weight="bold" tone="primary" testID="score" accessibilityHint="Running score">
        {formatScore(tally)}
      </Text>
    </Box>
  );
}
