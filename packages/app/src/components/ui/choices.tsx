import type { ReactNode } from "react";
import { Card } from "./card";
import { Row } from "./row";

interface Props<Value extends string> {
  label: string;
  footer?: string;
  options: readonly { value: Value; title: string; detail?: string; disabled?: boolean }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice among a few that each need a row, with a tick on the chosen one. */
export function Choices<Value extends string>(props: Props<Value>): ReactNode {
  return (
    <Card choices label={props.label} footer={props.footer}>
      {props.options.map(({ value, ...row }) => (
        <Row
          {...row}
          key={value}
          checked={value === props.value}
          onPress={() => props.onChange(value)}
        />
      ))}
    </Card>
  );
}
