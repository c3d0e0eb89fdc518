import type { Routes } from '../route.types';

export type KnowledgeParams = {
  Knowledge: undefined;
  KnowledgeItem: { itemId: string; page?: number; startSec?: number };
  Search: { q: string };
};

export const knowledgeRoutes: Routes<KnowledgeParams> = {
  Knowledge: {
    path: 'knowledge',
    title: 'common.tabs.knowledge',
    tab: 'Knowledge',
    load: async () => () => null,
  },
  KnowledgeItem: {
    path: 'knowledge/:itemId',
    title: 'common.tabs.knowledge',
    tab: 'Knowledge',
    load: async () => () => null,
  },
  Search: { path: 'search', title: 'common.tabs.knowledge', tab: 'Knowledge', load: async () => () => null },
};
