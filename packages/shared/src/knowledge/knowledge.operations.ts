import { z } from 'zod';
import { defineOperation, EDITOR_ROLES, idSchema, ROLES } from '../core';
import { storageKeySchema } from '../offline/storage-key';
import { knowledgeEditSchema } from './knowledge.schema';
import type { SearchHit } from './knowledge.types';

const itemInputSchema = z.strictObject({ itemId: idSchema });
const suggestionInputSchema = z.strictObject({ suggestionId: idSchema });

/** Registers an uploaded file and queues its processing. Idempotent for one `itemId`. */
export const createKnowledgeItem = defineOperation()({
  name: 'knowledge.createItem',
  access: EDITOR_ROLES,
  input: itemInputSchema.extend({
    storageKey: storageKeySchema,
    fileName: z.string().trim().min(1).max(255),
  }),
});

/** Creates one item per recording of a call that the caller took part in. Idempotent. */
export const saveCallAsKnowledge = defineOperation<{ itemIds: string[] }>()({
  name: 'knowledge.saveCall',
  access: ROLES,
  input: z.strictObject({ callId: idSchema, utcOffsetMinutes: z.int().min(-840).max(840).optional() }),
});

export const retryKnowledgeItem = defineOperation()({
  name: 'knowledge.retryItem',
  access: EDITOR_ROLES,
  input: itemInputSchema,
});

export const editKnowledgeItem = defineOperation()({
  name: 'knowledge.editItem',
  access: EDITOR_ROLES,
  input: itemInputSchema.extend({ edit: knowledgeEditSchema }),
});

/** Publishes an item, or returns a published item to review. */
export const setKnowledgeState = defineOperation()({
  name: 'knowledge.setState',
  access: EDITOR_ROLES,
  input: itemInputSchema.extend({ state: z.enum(['published', 'review']), revision: z.int() }),
});

export const deleteKnowledgeItem = defineOperation()({
  name: 'knowledge.deleteItem',
  access: EDITOR_ROLES,
  input: itemInputSchema,
});

export const searchKnowledge = defineOperation<{ hits: SearchHit[] }>()({
  name: 'knowledge.search',
  access: ROLES,
  input: z.strictObject({ query: z.string().max(200) }),
});

/** Generates suggestions from the item's current text, replacing its previous suggestions. */
export const generateSuggestions = defineOperation<{ suggestionCount: number }>()({
  name: 'knowledge.generateSuggestions',
  access: EDITOR_ROLES,
  input: itemInputSchema,
  heavy: true,
});

/** Turns a suggestion into a draft instruction. Idempotent. */
export const acceptSuggestion = defineOperation<{ instructionId: string }>()({
  name: 'knowledge.acceptSuggestion',
  access: EDITOR_ROLES,
  input: suggestionInputSchema,
});

export const discardSuggestion = defineOperation()({
  name: 'knowledge.discardSuggestion',
  access: EDITOR_ROLES,
  input: suggestionInputSchema,
});
