import { FlashList } from '@shopify/flash-list';
import { foldForSearch, searchMatcher } from '@site-audit/core';
import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useRef, useState } from 'react';

import { Box, Touchable } from './elements';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { NO_POSITION_KEEPING, useDrawDistance } from './listOptions';
import { SearchField } from './SearchField';
import { SectionHeading } from './SectionHeading';
import { Text } from './Text';

export interface PickerItem {
  key: string;
  label: string;
  /** A second line, which is searched too. */
  detail?: string;
}

export interface PickerListProps {
  title: string;
  items: readonly PickerItem[];
  selectedKey?: string | null;
  /** In place of `selectedKey`, where several can be chosen. The items are then check boxes. */
  tickedKeys?: readonly string[];
  onSelect: (key: string) => void;
  /** Items to move to the top until a search starts. */
  pinnedKeys?: readonly string[];
  pinnedTitle?: string;
  searchLabel?: string;
  /** Shown when there are no items at all. */
  emptyMessage?: string;
}

/** An item, or a heading's text. */
type Row = PickerItem | string;

function withPinned(items: readonly PickerItem[], keys: readonly string[], title: string): readonly Row[] {
  const pinned = new Set(keys.flatMap((key) => items.find((item) => item.key === key) ?? []));
  if (pinned.size === 0) return items;
  const others = items.filter((item) => !pinned.has(item));
  return [title, ...pinned, ...(others.length > 0 ? ['Others'] : []), ...others];
}

export function PickerList({
  title,
  items,
  selectedKey,
  tickedKeys,
  onSelect,
  pinnedKeys = [],
  pinnedTitle = 'Recent',
  searchLabel = 'Search',
  emptyMessage = 'There is nothing to choose from yet.',
}: PickerListProps) {
  const [query, setQuery] = useState('');
  const drawDistance = useDrawDistance();
  const folded = useMemo(() => items.map(({ label, detail = '' }) => foldForSearch(`${label} ${detail}`)), [items]);
  const matches = searchMatcher(query);
  const rows = query.trim()
    ? items.filter((_, index) => matches(folded[index] ?? ''))
    : withPinned(items, pinnedKeys, pinnedTitle);

  // A search starts at the top. Rows are keyed by their place and only change their words, which is far cheaper than a
  // new list. Scrolling leaves them out of reading order, so then it is a new list after all.
  const [listKey, setListKey] = useState(0);
  const hasScrolled = useRef(false);
  const search = (text: string) => {
    setQuery(text);
    if (hasScrolled.current) setListKey(listKey + 1);
    hasScrolled.current = false;
  };

  if (items.length === 0) return <EmptyState icon={SearchX} message={emptyMessage} />;
  return (
    <>
      <SearchField label={searchLabel} value={query} onChangeText={search} className="px-[20px] pb-2" />
      {rows.length === 0 ? (
        <EmptyState icon={SearchX} title="No matches" message="Check the spelling, or try fewer words." />
      ) : (
        <Box role={tickedKeys ? 'group' : 'radiogroup'} aria-label={title} className="flex-1">
          <FlashList
            key={listKey}
            data={rows}
            drawDistance={drawDistance}
            onScroll={() => (hasScrolled.current = true)}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={NO_POSITION_KEEPING}
            renderItem={({ item: row }) =>
              typeof row === 'string' ? (
                <SectionHeading title={row} className="px-[20px] pb-1 pt-3" />
              ) : (
                <Option
                  item={row}
                  role={tickedKeys ? 'checkbox' : 'radio'}
                  checked={tickedKeys?.includes(row.key) ?? row.key === selectedKey}
                  onSelect={onSelect}
                />
              )
            }
          />
        </Box>
      )}
    </>
  );
}

function Option({
  item,
  role,
  checked,
  onSelect,
}: { item: PickerItem; role: 'radio' | 'checkbox'; checked: boolean } & Pick<PickerListProps, 'onSelect'>) {
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      onPress={() => onSelect(item.key)}
      className={`min-h-14 flex-row items-center gap-3 border-b border-line px-[20px] py-2.5 active:bg-pressed ${checked ? 'bg-tint' : ''}`}
    >
      <Box className="flex-1">
        <Text weight={checked ? 'semibold' : 'medium'} tone={checked ? 'primary' : 'default'}>
          {item.label}
        </Text>
        {item.detail ? (
          <Text variant="small" tone="muted">
            {item.detail}
          </Text>
        ) : null}
      </Box>
      {checked && <Icon icon={Check} tone="primary" size={20} />}
    </Touchable>
  );
}
