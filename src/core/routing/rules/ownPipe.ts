import { segmentsWithin, type Segment } from '../../geometry/segment';
import { directionBetween } from '../../geometry/vector';
import { existingPipe } from './ends';

/** Says where a route, or one that does not yet reach End, runs into itself or the pipe behind an end. */
export function ownPipeFault(segments: readonly Segment[], outsideDiaIn: number, reachesEnd: boolean): string | null {
  const last = segments.length - 1;
  const [start, firstElbow] = segments[0];
  const [lastElbow, end] = segments[last];
  const behindStart = existingPipe(start, directionBetween(start, firstElbow));
  const behindEnd = existingPipe(end, directionBetween(end, lastElbow));
  for (let index = 0; index <= last; index++) {
    const meets = (other: Segment): boolean => segmentsWithin(segments[index], other, outsideDiaIn);
    if (index >= 2 && meets(behindStart)) return `Segment ${index + 1} runs into the existing pipe at Start.`;
    if (reachesEnd && index <= last - 2 && meets(behindEnd))
      return `Segment ${index + 1} runs into the existing pipe at End.`;
    for (let later = index + 2; later <= last; later++) {
      if (meets(segments[later])) return `Segment ${index + 1} runs into segment ${later + 1}.`;
    }
  }
  return null;
}
