import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { Button, type Action } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { DiscardDialog } from '@/ui/LeaveGuard';
import { Notice } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';

import { SKETCH_SIZE } from './sketch/Sketch';

export interface Step {
  /** Its number, and how many there are. */
  place?: [number, number];
  picture?: ReactNode;
  pictureHeight?: number;
  content: ReactNode;
  /** Why the step would not go on. It stands by the button, where no scrolling can hide it. */
  problem?: string | null;
  /** Without `onPress`, the button is disabled. */
  next?: Omit<Action, 'onPress'> & Partial<Action>;
}

interface Props {
  title: string;
  subject: string;
  step: Step;
  hasUnsavedInput: boolean;
  /** Null on the first step, where Back leaves. */
  onBack: (() => void) | null;
  onClose: () => void;
}

/** The frame of a way of measuring that takes several steps. */
export function StepSheet({ subject, step, onBack, ...sheet }: Props): ReactNode {
  const { place, picture, pictureHeight = SKETCH_SIZE.height, content, problem, next } = step;
  const [isAsking, setAsking] = useState(false);
  const scroller = useRef<ScrollView>(null);
  const subtitle = place ? `${subject} · Step ${place[0]} of ${place[1]}` : subject;
  const leave = (): void => (sheet.hasUnsavedInput ? setAsking(true) : sheet.onClose());

  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [subtitle]);

  const footer = (
    <>
      {problem ? (
        <View style={styles.problem}>
          <Notice mood="danger" message={problem} />
        </View>
      ) : null}
      <Button grow={!next} label="Back" icon={ArrowLeft} onPress={onBack ?? leave} />
      {next && <Button grow variant="primary" {...next} disabled={!next.onPress} onPress={() => next.onPress?.()} />}
    </>
  );
  return (
    <Sheet {...sheet} {...{ subtitle, picture, pictureHeight, footer }} scrollRef={scroller}>
      <Column key={subtitle} gap="lg">
        {content}
      </Column>
      {isAsking && <DiscardDialog onDiscard={sheet.onClose} onKeep={() => setAsking(false)} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ problem: { width: '100%' } });
