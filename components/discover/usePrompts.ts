import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useMarkSearchOpenedMutation, useSavedSearchesQuery } from '@/api/endpoints/search';
import type { Filters, Sort } from '@/domain/search/filters';
import { useFilterLabels } from '@/hooks/useFilterLabels';
import { useAppSelector } from '@/hooks/useStore';

import type { Search } from './useSearch';

const EXAMPLES = ['sentence', 'shorthand', 'diamond'] as const;
const SAVED_OFFERED = 3;
const ARROW_STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

export interface Prompt {
  source: 'suggestion' | 'recent' | 'saved' | 'example';
  label: string;
  note?: string;
  choose(): void;
}

/** What the search box offers while it has the focus, and the keys that move through it. */
export function usePrompts(search: Search) {
  const { t } = useTranslation();
  const labels = useFilterLabels();
  const { focused, setFocused } = search;
  const [arrowed, setArrowed] = useState<{ text: string; index: number }>();
  const recent = useAppSelector((state) => state.recentSearches.searches);
  const { data: saved = [] } = useSavedSearchesQuery(undefined, { skip: !focused });
  const [markOpened] = useMarkSearchOpenedMutation();

  function run(filters: Filters, sort?: Sort) {
    Keyboard.dismiss();
    search.run(filters, sort);
  }

  const completions = (): Prompt[] =>
    search.suggestions.map(({ text, label, kind }) => ({
      source: 'suggestion',
      label,
      note: t(kind === 'seller' ? 'discover.prompts.seller' : `discover.groups.${kind}`),
      choose: () => search.setText(text),
    }));

  const startingPoints = (): Prompt[] => [
    ...recent.map((filters): Prompt => ({
      source: 'recent',
      label: labels.summary(filters),
      choose: () => run(filters),
    })),
    ...(recent.length > 0 ? [] : EXAMPLES).map((example): Prompt => {
      const label = t(`discover.prompts.examples.${example}`);
      return { source: 'example', label, choose: () => search.setText(`${label} `) };
    }),
    ...[...saved]
      .sort((a, b) => b.newCount - a.newCount)
      .slice(0, SAVED_OFFERED)
      .map(({ id, name, newCount, filters, sort }): Prompt => ({
        source: 'saved',
        label: name,
        note: newCount > 0 ? t('discover.searches.new', { total: newCount }) : undefined,
        choose() {
          void markOpened(id);
          run(filters, sort);
        },
      })),
  ];

  const offer = search.isTyping ? completions : startingPoints;
  const offered = focused ? offer() : [];
  const activeIndex = arrowed?.text === search.text ? arrowed.index : -1;
  const active = offered[activeIndex];

  return {
    offered,
    active,
    onFocus: () => setFocused(true),
    onBlur() {
      setFocused(false);
      setArrowed(undefined);
    },
    /** Says whether it used the key. */
    onKey(key: string): boolean {
      if (key === 'Escape') Keyboard.dismiss();
      const step = ARROW_STEPS[key];
      if (!step) return false;
      const index = Math.min(Math.max(activeIndex + step, -1), offered.length - 1);
      setArrowed({ text: search.text, index });
      return true;
    },
    submit: async () => (active ? active.choose() : run(await search.finalFilters())),
  };
}

export type Prompts = ReturnType<typeof usePrompts>;
