import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Tone } from './Text';
import type { Colors } from './theme';

/** How a notice or a badge looks. Each has an icon, so that color is never the only sign. */
export const MOODS = {
  info: { icon: Info, tone: 'muted', wash: 'canvas' },
  success: { icon: CircleCheck, tone: 'success', wash: 'successWash' },
  warning: { icon: TriangleAlert, tone: 'warning', wash: 'warningWash' },
  danger: { icon: CircleX, tone: 'danger', wash: 'dangerWash' },
} as const satisfies Record<string, { icon: LucideIcon; tone: Tone; wash: keyof Colors }>;

export type Mood = keyof typeof MOODS;
