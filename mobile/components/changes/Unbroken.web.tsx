import { unbroken } from '@/lib/unbroken';

const TIED_WORDS = /([\w:+−]+(?:\u00a0[\w:+−]+)+)/;

const NO_WRAP = { whiteSpace: 'nowrap' };

/** A browser can do it by style, so that a sentence keeps its ordinary spaces when it is copied or searched. */
export const Unbroken = ({ text }: { text: string }) =>
  unbroken(text)
    .split(TIED_WORDS)
    .map((part, place) =>
      place % 2 ? (
        <span key={place} style={NO_WRAP}>
          {part.replaceAll('\u00a0', ' ')}
        </span>
      ) : (
        part
      ),
    );
