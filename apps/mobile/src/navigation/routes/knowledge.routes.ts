import { EDITOR_ROLES } from '@nearhand/shared/core';
import type { Routes } from '../route.types';

export type KnowledgeParams = {
  Knowledge: undefined;
  KnowledgeItem: { itemId: string; page?: number; startSec?: number };
  KnowledgeSuggestions: { itemId: string };
  Search: { q: string };
};

export const knowledgeRoutes: Routes<KnowledgeParams> = {
  Knowledge: {
    path: 'knowledge',
    title: 'common.tabs.knowledge',
    tab: 'Knowledge',
    load: async () => (await import('../../screens')).KnowledgeScreen,
  },
  KnowledgeItem: {
    path: 'knowledge/:itemId',
    parse: {
      page: (text) => (/^[1-9]\d*$/.test(text) ? Number(text) : undefined),
      startSec: (text) => (/^\d+(\.\d+)?$/.test(text) ? Number(text) : undefined),
    },
    title: 'common.tabs.knowledge',
    tab: 'Knowledge',
    load: async () => (await import('../../screens')).KnowledgeItemScreen,
  },
  KnowledgeSuggestions: {
    path: 'knowledge/:itemId/suggestions',
    title: 'knowledge.suggestions.title',
    tab: 'Knowledge',
    roles: EDITOR_ROLES,
    load: async () => (await import('../../screens')).KnowledgeSuggestionsScreen,
  },
  Search: {
    path: 'search',
    title: 'common.search',
    load: async () => (await import('../../screens')).SearchScreen,
  },
};
