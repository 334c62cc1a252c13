import { unbroken } from '@/lib/unbroken';

/** A sentence inside a Text, with each date, length and time kept on one line. */
export const Unbroken = ({ text }: { text: string }) => unbroken(text);
