import { create } from 'zustand';

export const useTabBar = create(() => ({ shrunk: false }));
