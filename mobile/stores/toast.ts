import { create } from 'zustand';

export const useToast = create<{ toast: { text: string } | null }>(() => ({ toast: null }));

export const showToast = (text: string) => useToast.setState({ toast: { text } });

export const hideToast = () => useToast.setState({ toast: null });
