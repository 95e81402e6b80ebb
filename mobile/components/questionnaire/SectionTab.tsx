import { formatPoints } from '@site-audit/core';
import Check from 'lucide-react-native/icons/check';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '@/components/ui/Chip';
import { pressOnSpace } from '@/components/ui/pressOnSpace';
import { Text } from '@/components/ui/Text';

import { formatProgress } from './Progress';
import { useEditorState, useQuestionnaire } from './QuestionnaireContext';

const NO_TALLY = { answered: 0, visible: 0, score: 0, maxScore: 0 };

function useSection(sectionIndex: number) {
  const { editor, guide } = useQuestionnaire();
  const tally = useEditorState((state) => state.sectionTallies[sectionIndex] ?? NO_TALLY);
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

export function SectionChip({ sectionIndex }: { sectionIndex: number }) {
  const { tally, selected, title, done, name, show } = useSection(sectionIndex);
  return (
    <View className="max-w-[280px] px-[4px]">
      <Chip
        role="tab"
        aria-label={name}
        label={title}
        detail={tally.maxScore > 0 ? formatPoints(tally) : formatProgress(tally)}
        icon={done ? Check : undefined}
        selected={selected}
        onPress={show}
      />
      <View pointerEvents="none" className="absolute inset-x-[16px] bottom-[4px] h-[3px]">
        <View
          className={`h-full rounded-full ${selected ? 'bg-surface' : 'bg-primary'}`}
          style={{ width: `${(100 * tally.answered) / Math.max(1, tally.visible)}%` }}
        />
      </View>
    </View>
  );
}

export function SectionRailRow({ sectionIndex }: { sectionIndex: number }) {
  const { tally, selected, title, progress, done, name, show } = useSection(sectionIndex);
  return (
    <View className="pb-1">
      <Pressable
        role="tab"
        aria-label={name}
        aria-selected={selected}
        onPress={show}
        className={`min-h-14 flex-row gap-2 rounded-xl border-l-4 px-3 py-2.5 active:bg-pressed ${selected ? 'border-primary bg-tint' : 'border-transparent'}`}
        {...pressOnSpace}
      >
        <View className="flex-1">
          <Text variant="label" weight="semibold" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="caption" tone={done ? 'success' : 'muted'}>
            {done ? 'Done' : progress}
          </Text>
        </View>
        <Text variant="label" weight="semibold" tone="muted">
          {formatPoints(tally)}
        </Text>
      </Pressable>
    </View>
  );
}
