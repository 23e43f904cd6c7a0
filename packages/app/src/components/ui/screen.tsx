import type { Href } from "expo-router";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { goBack } from "@/navigation/links";
import { space } from "@/styles/theme";
import { Box } from "./bare";
import { Column } from "./column";
import { Header } from "./header";
import { IconButton } from "./icon-button";
import { KeyboardScroll } from "./keyboard";
import { OfflineBanner } from "./offline-banner";
import { Text } from "./text";
import { WindowTitle } from "./window-title";

interface Props {
  title: string;
  /** Shows the back arrow. It leads here when there is no earlier screen, as after a reload. */
  back?: Href;
  actions?: ReactNode;
  /** For a body with a title of its own: whether that has scrolled away, so the header repeats it. */
  echoTitle?: boolean;
  children: ReactNode;
}

/** A header and the Offline banner above a body that scrolls by itself, such as a list. */
export function Screen({ title, back, actions, echoTitle, children }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Box role="main" style={styles.screen}>
      <Header>
        {back && <IconButton icon={ArrowLeft} label={t("back")} onPress={() => goBack(back)} />}
        <Text
          kind="heading"
          role={echoTitle === undefined ? "heading" : undefined}
          numberOfLines={1}
          style={[styles.title, !back && styles.firstTitle]}
        >
          {echoTitle !== false && title}
        </Text>
        {actions && <Box style={styles.actions}>{actions}</Box>}
      </Header>
      <WindowTitle title={title} />
      <OfflineBanner />
      <Box style={styles.body}>{children}</Box>
    </Box>
  );
}

/** A screen for forms and settings: a centred column that scrolls, clear of the keyboard. */
export function FormScreen({ children, ...screen }: Props): ReactNode {
  return (
    <Screen {...screen}>
      <KeyboardScroll>
        <Column style={styles.form}>{children}</Column>
      </KeyboardScroll>
    </Screen>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  screen: { flex: 1, backgroundColor: theme.colors.page },
  title: { flex: 1, marginHorizontal: space.xs },
  firstTitle: { marginLeft: space.md },
  actions: { flexDirection: "row", alignItems: "center", gap: { phone: 0, wide: space.xs } },
  body: { flex: 1 },
  form: {
    flexGrow: 1,
    gap: space.xl,
    paddingTop: space.xl,
    paddingBottom: space.xl + runtime.insets.bottom,
  },
}));
