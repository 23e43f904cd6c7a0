import { createElement, type ReactNode } from "react";
import type { BoxProps, TargetProps, WordsProps } from "./bare";
import { classOf } from "./style-class";
import { usePress } from "./use-press";

// The elements' own classes (box, words and so on) are in public/index.html.

export function Box(props: BoxProps): ReactNode {
  return createElement(
    "div",
    {
      ref: props.ref,
      role: props.role,
      "aria-label": props["aria-label"],
      "data-testid": props.testID,
      className: `box ${classOf(props.style)}`,
    },
    props.children,
  );
}

export function Words(props: WordsProps): ReactNode {
  const { ref, href, numberOfLines: lines, children } = props;
  const cut = lines === 1 ? " line" : " lines";
  const className = `words${lines ? cut : ""} ${classOf(props.style)}`;
  if (href !== undefined) {
    return (
      <a ref={ref} href={href} {...props.hrefAttrs} onClick={props.onPress} className={className}>
        {children}
      </a>
    );
  }
  // A real button could not wrap with the text around it.
  if (props.role === "button") {
    return (
      <span
        role="button"
        tabIndex={0}
        className={className}
        onClick={props.onPress}
        onKeyDown={(event) => {
          if (event.key !== "Enter" && event.key !== " ") return;
          event.preventDefault();
          props.onPress?.(event);
        }}
      >
        {children}
      </span>
    );
  }
  const heading = props.role === "heading";
  return createElement(
    heading ? `h${props["aria-level"] ?? 1}` : "span",
    // oxlint-disable-next-line react/refs -- It is handed on, not read.
    {
      ref,
      role: heading ? undefined : props.role,
      "aria-hidden": props["aria-hidden"],
      "data-testid": props.testID,
      className,
      style: lines && lines > 1 ? { WebkitLineClamp: lines } : undefined,
    },
    children,
  );
}

export function Target(props: TargetProps): ReactNode {
  const { href } = props;
  return createElement(
    href === undefined ? "button" : "a",
    { ...targetAttributes(props), ...usePress(props) },
    props.children,
  );
}

function targetAttributes(props: TargetProps): object {
  return {
    ref: props.ref,
    href: props.href,
    type: props.href === undefined ? "button" : undefined,
    role: props.role,
    title: props.tooltip,
    disabled: props.disabled,
    "aria-label": props["aria-label"],
    "aria-busy": props["aria-busy"],
    "aria-disabled": props["aria-busy"],
    "aria-checked": props["aria-checked"],
    "aria-current": props["aria-current"],
    "aria-expanded": props["aria-expanded"],
    className: `box target ${classOf(props.style)}`,
  };
}
