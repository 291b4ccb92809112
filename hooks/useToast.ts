import { create } from 'zustand';
import { SECOND } from '~/domain/time';

const useToastStore = create<string | null>(() => null);
let timer: ReturnType<typeof setTimeout> | undefined;

export function showToast(text: string): void {
  useToastStore.setState(text, true);
  clearTimeout(timer);
  timer = setTimeout(() => useToastStore.setState(null, true), 4 * SECOND);
}

export function useToast(): string | null {
  return useToastStore();
}
