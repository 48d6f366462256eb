import type { ReactNode } from 'react';

export interface LayerProps {
  label: string;
  /** The system's or the browser's Back, or Escape. */
  onRequestClose: () => void;
  children: ReactNode;
}
