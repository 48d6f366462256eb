import type { ReactNode } from 'react';

import type { LengthProblem } from '@/core/lengths/parse';

import { Button } from '../Button';
import { FieldNote } from '../Field';
import { Row } from '../layout';

export interface FieldProblem extends LengthProblem {
  onAccept: (suggestion: string) => void;
}

/** What is wrong with a length, and a button for each likely reading. */
export function ProblemNote({ message, suggestions, onAccept }: FieldProblem): ReactNode {
  return (
    <Row wrap>
      <FieldNote error={message} />
      {suggestions.map((suggestion) => (
        <Button key={suggestion} label={`Use ${suggestion}`} onPress={() => onAccept(suggestion)} />
      ))}
    </Row>
  );
}
