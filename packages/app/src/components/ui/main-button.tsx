import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "./button";

/** The one green button of a form screen: the column's width on a phone, its own beside a pointer. */
export function MainButton(props: Omit<ComponentProps<typeof Button>, "style">): ReactNode {
  return <Button kind="primary" {...props} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { minWidth: 120, alignSelf: { phone: "stretch", wide: "flex-start" } },
});
