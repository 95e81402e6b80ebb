import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useFollowingState, useQuestionnaire } from './QuestionnaireContext';
import { SectionChip, SectionRailRow } from './SectionTab';

import { Box } from '@/components/ui/elements';
import { NO_POSITION_KEEPING } from '@/components/ui/listOptions';
import { useIsDrawn } from '@/components/ui/useIsDrawn';

const CHIPS_STYLE = { paddingHorizontal: 12 };
const RAIL_STYLE = { padding: 8 };

/** The sections that have a question showing, as a row of chips or as a rail. */
export function SectionTabs({ rail }: { rail?: boolean }) {
  // The questions are drawn first. The tabs' room is kept, so nothing moves when they follow.
  const isDrawn = useIsDrawn();
  return (
    <Box
      role="tablist"
      aria-label="Sections"
      className={rail ? 'w-rail max-w-[40%] border-r border-line bg-surface' : 'min-h-[54px] pb-[10px]'}
    >
      {isDrawn && <TabList rail={rail} />}
    </Box>
  );
}

function TabList({ rail }: { rail?: boolean }) {
  const { guide } = useQuestionnaire();
  const sectionIndexes = useFollowingState(
    useShallow(({ sectionTallies }) => sectionTallies.flatMap(({ visible }, index) => (visible > 0 ? index : []))),
  );
  const current = sectionIndexes.indexOf(useStore(guide.state, (state) => state.sectionIndex));
  const list = useRef<FlashListRef<number>>(null);
  const [loaded, setLoaded] = useState(false);

  useEffect(() => {
    if (!loaded) return;
    let wanted = true;
    const centre = async () => {
      if (wanted) await list.current?.scrollToIndex({ index: current, viewPosition: 0.5, animated: false });
    };
    // Twice, because a far tab is first aimed at by estimated sizes.
    void centre().then(centre);
    return () => {
      wanted = false;
    };
  }, [loaded, current]);

  const Tab = rail ? SectionRailRow : SectionChip;
  return (
    <FlashList
      ref={list}
      horizontal={!rail}
      data={sectionIndexes}
      keyExtractor={String}
      // Keyed, so that a recycled tab doesn't show the last section's figures until its own follow.
      renderItem={({ item }) => <Tab key={item} sectionIndex={item} />}
      contentContainerStyle={rail ? RAIL_STYLE : CHIPS_STYLE}
      maintainVisibleContentPosition={NO_POSITION_KEEPING}
      drawDistance={100}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLoad={() => setLoaded(true)}
    />
  );
}
