import { z } from 'zod';
import type { Contract } from './callable';
import { idSchema } from './id';
import { instantSchema } from './time';

export const MAX_MESSAGE_LENGTH = 1000;
export const MESSAGES_PER_MINUTE = 10;

export const messageDraftSchema = z.strictObject({
  id: idSchema,
  spotId: idSchema,
  text: z
    .string()
    .trim()
    .min(1, 'Write a message')
    .max(MAX_MESSAGE_LENGTH, 'Keep it to 1,000 characters'),
});
export type MessageDraft = z.infer<typeof messageDraftSchema>;

/** `spots/{spotId}/messages/{id}`. The rules deny reading a message whose `hidden` is true. */
export const chatMessageSchema = z.object({
  ...messageDraftSchema.shape,
  userId: idSchema,
  displayName: z.string(),
  sentAt: instantSchema,
  hidden: z.boolean(),
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export const sendMessageContract = {
  name: 'sendMessage',
  input: messageDraftSchema,
  /** `retryAt` is set if the rate limit rejected the message. */
  output: z.object({ retryAt: instantSchema.nullable() }),
} satisfies Contract;
