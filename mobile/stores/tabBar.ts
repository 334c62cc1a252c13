import { create } from 'zustand';

export const useTabBar = create(() => ({ shrunk: false, unreadMessages: 0 }));
