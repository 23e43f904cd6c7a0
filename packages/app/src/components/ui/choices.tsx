import { type ReactNode, use } from "react";
import { Card } from "./card";
import { FormPending } from "./form-pending";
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
  const pending = use(FormPending);
  return (
    <Card choices label={props.label} footer={props.footer}>
      {props.options.map(({ value, ...row }) => (
        <Row
          {...row}
          key={value}
          checked={value === props.value}
          onPress={() => !pending && props.onChange(value)}
        />
      ))}
    </Card>
  );
}
