import Box from 'lucide-react-native/icons/box';
import { useState, type ReactNode } from 'react';

import type { Corner } from '@/core/measuring/corners';
import type { Project } from '@/core/model/project';
import { Section } from '@/ui/Section';

import { CornerSheet } from './CornerSheet';

interface Props {
  project: Project;
  title: string;
  onPick: (corner: Corner) => void;
  /** The fields for its coordinates. */
  children: ReactNode;
}

/** A known point, which is typed or else picked from the site's corners. */
export function Reference({ project, title, onPick, children }: Props): ReactNode {
  const [isPicking, setPicking] = useState(false);
  function pick(corner: Corner): void {
    onPick(corner);
    setPicking(false);
  }
  return (
    <Section title={title} action={{ label: 'Pick a corner', icon: Box, onPress: () => setPicking(true) }}>
      {children}
      {isPicking && <CornerSheet project={project} subtitle={title} onPick={pick} onClose={() => setPicking(false)} />}
    </Section>
  );
}
