import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { createContext, type ReactNode, use } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { size, space } from "@/styles/theme";
import { Icon } from "./icon";
import { type Menu, MenuButton, useMenuGestures } from "./menu";
import { Text } from "./text";
import { Touchable } from "./touchable";

/** Rows inside a card have square corners and more room. */
export const InCard = createContext(false);

interface Props {
  title: string;
  /** A quiet second line: a string, or your own elements. */
  detail?: ReactNode;
  icon?: LucideIcon;
  /** A value or badge, inside the pressable part. */
  trailing?: ReactNode;
  /** A button of its own, beside the pressable part. */
  action?: ReactNode;
  onPress?: () => void;
  /** Draws the chevron. */
  opens?: boolean;
  selected?: boolean;
  /** Makes the row one of a set of choices, ticked when true. */
  checked?: boolean;
  disabled?: boolean;
  /** Adds the three dots, long press and right click. */
  menu?: Menu;
}

export function Row(props: Props): ReactNode {
  const { title, detail, icon, onPress, checked, menu } = props;
  const inCard = use(InCard);
  const { ref, onLongPress } = useMenuGestures(menu);
  const content = (
    <>
      {icon && <Icon icon={icon} />}
      <View style={styles.texts}>
        <Text numberOfLines={2}>{title}</Text>
        {typeof detail === "string" ? (
          <Text kind="small" tone="quiet">
            {detail}
          </Text>
        ) : (
          detail
        )}
      </View>
      {props.trailing}
      {checked && <Icon icon={Check} tone="link" />}
      {props.opens && <Icon icon={ChevronRight} size={16} />}
    </>
  );
  return (
    <View ref={ref} style={styles.row}>
      {onPress ? (
        <Touchable
          role={checked === undefined ? "button" : "radio"}
          aria-checked={checked}
          selected={props.selected}
          disabled={props.disabled}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          style={[styles.main, inCard && styles.inCard]}
        >
          {content}
        </Touchable>
      ) : (
        <View style={[styles.main, inCard && styles.inCard]}>{content}</View>
      )}
      {(props.action || menu) && (
        <View style={[styles.actions, inCard && styles.actionsInCard]}>
          {props.action}
          {menu && <MenuButton menu={menu} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  main: {
    flex: 1,
    minHeight: size.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  inCard: {
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: 0,
  },
  texts: { flex: 1, gap: 2 },
  actions: { flexDirection: "row", alignItems: "center", gap: space.xs },
  actionsInCard: { paddingRight: space.md },
});
