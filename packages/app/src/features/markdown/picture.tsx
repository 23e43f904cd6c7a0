import type { Image as BodyImage } from "@aiwiki/protocol/presentation/model";
import ImageIcon from "lucide-react-native/icons/image";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Image, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "@/components/ui/icon";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { size, space } from "@/styles/theme";

type State = "waiting" | "loading" | "failed" | { width: number; height: number };

export function Picture({ image }: { image: BodyImage }): ReactNode {
  const { url: src, alt, loading } = image;
  const { t } = useTranslation("markdown");
  const host = loading.when === "on-request" ? loading.host : null;
  const [state, setState] = useState<State>(loading.when === "at-once" ? "loading" : "waiting");
  useEffect(() => {
    if (state !== "loading") return;
    Image.getSize(
      src,
      (width, height) => setState({ width: width || size.column, height: height || size.sidebar }),
      () => setState("failed"),
    );
  }, [state, src]);

  if (typeof state === "object") {
    return (
      <View style={styles.frame(state.width, state.height)}>
        <Image source={{ uri: src }} aria-label={alt} resizeMode="contain" style={styles.image} />
      </View>
    );
  }
  const hint = state === "failed" ? t("imageFailed") : t("loadImage", { host: host ?? "" });
  const content = (
    <>
      {state === "loading" ? <Spinner /> : <Icon icon={ImageIcon} />}
      <View style={styles.texts}>
        <Text kind="small">{alt || t("image")}</Text>
        <Text kind="caption" tone="quiet">
          {host === null ? t("imageUnavailable") : hint}
        </Text>
      </View>
    </>
  );
  if (host === null) return <View style={styles.standIn}>{content}</View>;
  return (
    <Touchable onPress={() => setState("loading")} style={styles.standIn}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: (width: number, height: number) => ({ maxWidth: width, aspectRatio: width / height }),
  image: { width: "100%", height: "100%" },
  standIn: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.md,
    borderWidth: 1,
    borderRadius: size.radius,
    borderColor: theme.colors.border,
  },
  texts: { flex: 1, gap: 2 },
}));
