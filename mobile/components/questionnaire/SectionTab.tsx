import { formatPoints } from '@site-audit/core';
import Check from 'lucide-react-native/icons/check';
import { useStore } from 'zustand';

import { Chip } from '@/components/ui/Chip';
import { Box, Touchable } from '@/components/ui/elements';
import { Text } from '@/components/ui/Text';
import { useTextScale } from '@/components/ui/useTextScale';

import { formatProgress } from './Progress';
import { useFollowingState, useQuestionnaire } from './QuestionnaireContext';

const NO_TALLY = { answered: 0, visible: 0, score: 0, maxScore: 0 };

function useSection(sectionIndex: number) {
  const { editor, guide } = useQuestionnaire();
  const tally = useFollowingState((state) => state.sectionTallies[sectionIndex] ?? NO_TALLY);
  const selected = useStore(guide.state, (state) => state.sectionIndex === sectionIndex);
  const title = editor.sheet.checklist.sections[sectionIndex]?.title || `Section ${sectionIndex + 1}`;
  const progress = `${formatProgress(tally)} answered`;
  return {
    tally,
    selected,
    title,
    progress,
    done: tally.answered === tally.visible,
    name: `${title}, ${progress}${tally.maxScore > 0 ? `, score ${formatPoints(tally)}` : ''}`,
    show: () => guide.showSection(sectionIndex),
  };
}

const FIGURE_WIDTH = 7.5;

/** A tab's figures lie over it, not in it, so that its visible label is the start of the name that voice control hears. */
function useFiguresWidth(figures: string): number {
  return Math.ceil(figures.length * FIGURE_WIDTH * useTextScale()) + 16;
}

export function SectionChip({ sectionIndex }: { sectionIndex: number }) {
  const { tally, selected, title, done, name, show } = useSection(sectionIndex);
  const isScored = tally.maxScore > 0;
  const figures = formatPoints(tally);
  const width = useFiguresWidth(figures);
  return (
    <Box className="relative max-w-[280px] px-[4px]">
      <Chip
        role="tab"
        aria-label={name}
        label={title}
        style={isScored ? { paddingRight: width + 20 } : undefined}
        icon={done ? Check : undefined}
        selected={selected}
        onPress={show}
      />
      {isScored && (
        <Box
          aria-hidden
          className="pointer-events-none absolute inset-y-0 right-[16px] justify-center"
          style={{ width }}
        >
          <Box className={`rounded-full py-0.5 ${selected ? 'bg-white/20' : 'bg-tint'}`}>
            <Text variant="caption" weight="semibold" tone={selected ? 'inverse' : 'neutral'} centred numberOfLines={1}>
              {figures}
            </Text>
          </Box>
        </Box>
      )}
      <Box className="pointer-events-none absolute inset-x-[16px] bottom-[4px] h-[3px]">
        <Box
          className={`h-full rounded-full ${selected ? 'bg-surface' : 'bg-primary'}`}
          style={{ width: `${(100 * tally.answered) / Math.max(1, tally.visible)}%` }}
        />
      </Box>
    </Box>
  );
}

export function SectionRailRow({ sectionIndex }: { sectionIndex: number }) {
  const { tally, selected, title, progress, done, name, show } = useSection(sectionIndex);
  const figures = formatPoints(tally);
  const width = useFiguresWidth(figures);
  return (
    <Box className="relative pb-1">
      <Touchable
        role="tab"
        aria-label={name}
        aria-selected={selected}
        onPress={show}
        className={`min-h-14 flex-row rounded-xl border-l-4 px-3 py-2.5 active:bg-pressed ${selected ? 'border-primary bg-tint' : 'border-transparent'}`}
        style={{ paddingRight: width + 12 }}
      >
        <Box className="flex-1">
          <Text variant="label" weight="semibold" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="caption" tone={done ? 'success' : 'muted'}>
            {progress}
          </Text>
        </Box>
      </Touchable>
      <Box aria-hidden className="pointer-events-none absolute right-[12px] top-2.5">
        <Text variant="label" weight="semibold" tone="muted">
          {figures}
        </Text>
      </Box>
    </Box>
  );
}
