import {createContext, useContext} from 'react';

import type {Action} from '@/components/Action';

export interface SheetContent {
  title: string;
  text?: string;
  /** The chosen one runs after the sheet has closed. */
  actions: Action[];
  /** The last button, and what escape and the scrim do. */
  dismissLabel: string;
  onDismiss?: () => void;
}

export const SheetContext = createContext<
  ((content: SheetContent) => void) | null
>(null);

export function useSheet(): (content: SheetContent) => void {
  const showSheet = useContext(SheetContext);
  if (!showSheet) {
    throw new Error('This component must be rendered inside SheetHost');
  }
  return showSheet;
}
