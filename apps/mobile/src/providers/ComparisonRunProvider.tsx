import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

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

function useRunContext(): ComparisonRunContextValue {
  return useRequiredContext(ComparisonRunContext, 'ComparisonRunProvider');
}

/** Returns the function that offers a run to the next Results screen. */
export function useSendRun(): (activeRun: ActiveRun) => void {
  return useRunContext().setActiveRun;
}

/** Takes the offered run on mount, so that its texts are released when the screen closes. */
export function useReceivedRun(): ActiveRun | null {
  const { activeRun, setActiveRun } = useRunContext();
  const [receivedRun] = useState(activeRun);
  useEffect(() => setActiveRun(null), [setActiveRun]);
  return receivedRun;
}
