import {
  Children,
  createContext,
  isValidElement,
  use,
  useEffect,
  useEffectEvent,
  useState,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

import { Column, Row } from '../layout';
import { textScale } from '../textStyles';
import { ProblemNote, type FieldProblem } from './ProblemNote';

const NARROWEST_FIELD = 84;

const ReportContext = createContext<((problem: FieldProblem | null) => void) | null>(null);

/** Length fields side by side, wrapping under large text. Their errors stand below the row, at its full width. */
export function LengthRow({ children }: { children: ReactNode }): ReactNode {
  const [problems, setProblems] = useState<Record<string, FieldProblem | null>>({});
  const [scale, setScale] = useState(textScale);
  const fields = Children.toArray(children).filter(isValidElement);
  return (
    <Column gap="xs" onLayout={() => setScale(textScale())}>
      <Row wrap align="flex-start">
        {fields.map((field) => (
          <ReportContext
            key={field.key}
            value={(problem) => setProblems((others) => ({ ...others, [`${field.key}`]: problem }))}
          >
            <View style={{ flexGrow: 1, flexBasis: NARROWEST_FIELD * scale }}>{field}</View>
          </ReportContext>
        ))}
      </Row>
      {fields.map(({ key }) => {
        const problem = problems[`${key}`];
        return problem && <ProblemNote key={key} {...problem} />;
      })}
    </Column>
  );
}

/** Hands a field's problem to the row that it stands in. Outside a row it gives the problem back, for the field to show. */
export function useRowProblem(label: string, problem: FieldProblem | null): FieldProblem | null {
  const report = use(ReportContext);
  const accept = useEffectEvent((suggestion: string) => problem?.onAccept(suggestion));
  const show = useEffectEvent((message: string | null) =>
    report?.(problem && message !== null ? { ...problem, message, onAccept: (text) => accept(text) } : null),
  );
  const message = problem && `${label}: ${problem.message}`;
  useEffect(() => {
    if (message === null) return;
    show(message);
    return () => show(null);
  }, [message]);
  return report ? null : problem;
}
