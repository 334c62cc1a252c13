import { useShallow } from 'zustand/react/shallow';
import { useRoster } from '@/stores/roster';
import { selectDate } from '@/stores/rosterViews';

export const useDate = (date: string) => useRoster(useShallow((state) => selectDate(state, date)));
