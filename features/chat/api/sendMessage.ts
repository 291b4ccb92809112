import { messageDraftSchema, sendMessageContract, type MessageDraft } from '~/domain/chat';
import { dotted } from '~/lib/format';
import { NotYet, type Job } from '~/lib/outbox/job';

export const sendMessage: Job<MessageDraft> = {
  kind: 'sendMessage',
  schema: messageDraftSchema,
  lane: 'social',
  lapses: true,
  describe: ({ text }) => dotted('Message', text),
  async send({ call }, draft) {
    const { retryAt } = await call(sendMessageContract, draft);
    if (retryAt) throw new NotYet(retryAt);
  },
};
