import { useSelector } from '@xstate/react';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createActor, fromTransition } from 'xstate';

import { DEGREE } from '@/core/geometry/angle';
import type { MotionSample } from '@/core/measuring/steadiness';
import { camera } from '@/devices/camera';
import type { Sight } from '@/devices/sight.types';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { Row } from '@/ui/layout';
import { Section } from '@/ui/Section';
import { SPACE } from '@/ui/theme';

const SAMPLE_INTERVAL_MS = 50;
const STEP_DEG = 15;
const RATES_RAD_PER_S = { Still: 0.01, Shaking: 0.4 };

interface Pose {
  headingDeg: number;
  pitchDeg: number;
  hand: keyof typeof RATES_RAD_PER_S;
}

const pose = createActor(
  fromTransition((now: Pose, { change }: { type: 'move'; change: Partial<Pose> }) => ({ ...now, ...change }), {
    // Off north, as a real room is.
    headingDeg: 70,
    pitchDeg: 0,
    hand: 'Still',
  }),
).start();

/** Lets AR Assist be tried at a desk. It asks for the real camera, and does without where that is refused. */
export const simulatedSight: Sight = {
  name: 'the simulated sensor',
  camera: { requestAccess: async () => true, Preview },
  motion: {
    requestAccess: async () => true,
    subscribe(onSample) {
      let before = pose.getSnapshot().context;
      const timer = setInterval(() => {
        const now = pose.getSnapshot().context;
        onSample(sampleOf(now === before ? now : { ...now, hand: 'Shaking' }));
        before = now;
      }, SAMPLE_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  },
  Controls,
};

function sampleOf({ headingDeg, pitchDeg, hand }: Pose): MotionSample {
  const [heading, pitch] = [headingDeg * DEGREE, pitchDeg * DEGREE];
  return {
    timeS: performance.now() / 1000,
    look: [Math.sin(heading) * Math.cos(pitch), Math.cos(heading) * Math.cos(pitch), Math.sin(pitch)],
    rateRadPerS: RATES_RAD_PER_S[hand],
  };
}

function Preview(): ReactNode {
  const [hasCamera, setHasCamera] = useState(true);
  return (
    <>
      {hasCamera && <camera.Preview onFailure={() => setHasCamera(false)} />}
      <View style={styles.label}>
        <Badge mood="warning" label={hasCamera ? 'Simulated sensor' : 'Simulated sensor, no camera'} />
      </View>
    </>
  );
}

function Controls(): ReactNode {
  const { headingDeg, pitchDeg, hand } = useSelector(pose, ({ context }) => context);
  const move = (change: Partial<Pose>): void => pose.send({ type: 'move', change });
  return (
    <Section title="Simulated sensor">
      <Row wrap gap="xs">
        <Button grow label="Left" onPress={() => move({ headingDeg: headingDeg - STEP_DEG })} />
        <Button grow label="Right" onPress={() => move({ headingDeg: headingDeg + STEP_DEG })} />
        <Button grow label="Up" onPress={() => move({ pitchDeg: Math.min(90, pitchDeg + STEP_DEG) })} />
        <Button grow label="Down" onPress={() => move({ pitchDeg: Math.max(-90, pitchDeg - STEP_DEG) })} />
      </Row>
      <Choice
        label="Hand"
        options={['Still', 'Shaking']}
        labelOf={String}
        value={hand}
        onChange={(next) => move({ hand: next })}
      />
    </Section>
  );
}

const styles = StyleSheet.create({ label: { position: 'absolute', top: SPACE.sm, left: SPACE.sm } });
