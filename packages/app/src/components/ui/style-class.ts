import { getWebProps } from "react-native-unistyles/web";
import type { BoxProps } from "./bare";

const classes = new Map<string, string>();
const keys = new WeakMap<object, string>();

function keyOf(style: unknown): string {
  if (Array.isArray(style)) return style.map(keyOf).join();
  if (typeof style !== "object" || style === null) return "";
  let key = keys.get(style);
  if (key === undefined) {
    // Unistyles makes a style's values not enumerable, and adds a property with a random name.
    const properties = Object.entries(Object.getOwnPropertyDescriptors(style));
    key = JSON.stringify(
      properties.flatMap(([name, it]) => (name.startsWith("unistyles_") ? [] : [name, it.value])),
    );
    keys.set(style, key);
  }
  return key;
}

/**
 * The class of a style from a style sheet. Unistyles would work it out again for every element. Here
 * each is worked out once, and the document is registered as a user that stays, so that the class
 * goes on following the window's size.
 */
export function classOf(style: BoxProps["style"]): string {
  const key = keyOf(style);
  let name = classes.get(key);
  if (name === undefined) {
    const { className, ref } = getWebProps<HTMLElement>(style);
    ref?.(document.documentElement);
    name = className;
    classes.set(key, name);
  }
  return name;
}
