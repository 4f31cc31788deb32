import type { Framework } from '@self-care/domain/content/moduleSchema';
import { useIsDark } from '../../ui/theme';
import { FRAMEWORKS } from './frameworks';

export function useFrameworkColors(framework: Framework): { fill: string; ink: string } {
  const { pale, deep } = FRAMEWORKS[framework];
  return useIsDark() ? { fill: deep, ink: pale } : { fill: pale, ink: deep };
}
