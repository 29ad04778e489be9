import { createContext, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';

import type { ComparisonRun, LineLocation } from '@lineproof/shared/types/diff';

import { useRequiredContext } from './useRequiredContext';

/** Passes a result from the Editor to Results. It is too large for route parameters. */
export interface ActiveRun {
  run: ComparisonRun;
  /** Opens a line in the Editor that produced `run`. */
  showLineInEditor(location: LineLocation): void;
}

interface ComparisonRunContextValue {
  activeRun: ActiveRun | null;
  setActiveRun(activeRun: ActiveRun | null): void;
}

const ComparisonRunContext = createContext<ComparisonRunContextValue | null>(null);

export function ComparisonRunProvider({ children }: PropsWithChildren): ReactNode {
  const [activeRun, setActiveRun] = useState<ActiveRun | null>(null);
  const contextValue = useMemo(() => ({ activeRun, setActiveRun }), [activeRun]);
  return <ComparisonRunContext value={contextValue}>{children}</ComparisonRunContext>;
}

export function useActiveRun(): ComparisonRunContextValue {
  return useRequiredContext(ComparisonRunContext, 'ComparisonRunProvider');
}
