import { create } from 'zustand';

export interface Notice {
  /** A success disappears by itself; an error stays until the player closes it. */
  tone: 'success' | 'error';
  message: string;
}

/** The message shown above every screen. */
export const useNoticeStore = create<{ notice: Notice | null }>(() => ({ notice: null }));

export function showNotice(tone: Notice['tone'], message: string): void {
  useNoticeStore.setState({ notice: { tone, message } });
}

export function dismissNotice(): void {
  useNoticeStore.setState({ notice: null });
}
