import { useEffect, useEffectEvent } from 'react';
import { useIsFocused } from '@react-navigation/native';

import { type Evidence, preparations } from '@almirah/core/assistant';

/** Long enough for the screen to be painted. */
const DELAY_MS = 50;

/** Gets ready to answer while the screen shows, with room for a tap between steps. */
export function usePreparation(evidence: Evidence): void {
  const focused = useIsFocused();
  const plan = useEffectEvent(() => preparations(evidence));
  useEffect(() => {
    if (!focused) return;
    const steps = plan();
    let timer = setTimeout(takeStep, DELAY_MS);
    function takeStep(): void {
      steps.shift()?.();
      if (steps.length > 0) timer = setTimeout(takeStep, 0);
    }
    return () => clearTimeout(timer);
  }, [focused]);
}
