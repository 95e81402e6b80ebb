import { formatCount, formatScore, type Tally } from '@site-audit/core';

import { Box } from '@/components/ui/elements';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';

import { useFollowingState } from './QuestionnaireContext';
import { useIsCramped } from './useIsCramped';

export function formatProgress({ answered, visible }: Tally): string {
  return `${formatCount(answered)} of ${formatCount(visible)}`;
}

export function Progress() {
  const tally = useFollowingState((state) => state.tally);
  const isCramped = useIsCramped();
  return (
    <Box className="flex-row flex-wrap items-center gap-x-3 px-[16px] py-[10px]">
      <Text variant="small" tone="muted">
        <Text variant="small" tone="muted" testID="progress">
          {formatProgress(tally)}
        </Text>
        {!isCramped && ' answered'}
      </Text>
      <ProgressBar label="Questions answered" value={tally.answered} max={tally.visible} className="grow basis-8" />
      <Text variant="small" tone="muted">
        {'Score '}
        <Text variant="label" weight="bold" tone="primary" testID="score">
          {formatScore(tally)}
        </Text>
      </Text>
    </Box>
  );
}
