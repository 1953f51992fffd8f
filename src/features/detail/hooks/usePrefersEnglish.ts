import { useAppSelector } from '@/hooks/useStore';

export function usePrefersEnglish(): boolean {
  return useAppSelector((state) => state.settings.detailLanguage === 'en');
}
