import { create } from 'zustand';
import { useRider } from '~/hooks/useRider';

const useDraftStore = create<Record<string, string>>(() => ({}));

/** The text in a spot's composer. It survives leaving the chat, until the app closes. */
export function useDraft(spotId: string): [text: string, setText: (text: string) => void] {
  const key = `${useRider().userId}/${spotId}`;
  return [
    useDraftStore(drafts => drafts[key] ?? ''),
    text => useDraftStore.setState({ [key]: text }),
  ];
}
