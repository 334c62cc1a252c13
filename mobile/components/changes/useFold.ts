import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Fold } from './TitleRow';

/** "Show 3 more". Undefined when no line is hidden. */
export function useFold(hidden: number): Fold | undefined {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (hidden === 0) return undefined;
  const label = isOpen ? t('impact.showFewer') : t('impact.showMore', { value: hidden });
  return { label, isOpen, onToggle: () => setIsOpen(!isOpen) };
}
