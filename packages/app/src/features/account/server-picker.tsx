import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Field } from "@/components/ui/field";
import { VERBATIM } from "@/components/ui/form-field";
import { Segmented } from "@/components/ui/segmented";
import { Text } from "@/components/ui/text";
import { space } from "@/styles/theme";
import { withoutScheme } from "./server-address";
import { chooseServer, hostedServer, useServerChoice } from "./server-choice";

export function ServerPicker({ unreachable }: { unreachable: boolean }): ReactNode {
  const { t } = useTranslation(["account", "errors"]);
  const choice = useServerChoice();
  const hosted = hostedServer();
  const error = unreachable ? t("errors:unreachable") : null;
  return (
    <View style={styles.picker}>
      {hosted !== null && (
        <Segmented
          showLabel
          label={t("server")}
          value={choice.kind}
          options={[
            { value: "hosted", label: t("hosted") },
            { value: "custom", label: t("custom") },
          ]}
          onChange={(kind) => chooseServer({ ...choice, kind })}
        />
      )}
      {hosted !== null && choice.kind === "hosted" ? (
        <Text kind="small" tone={error ? "danger" : "quiet"} role={error ? "alert" : undefined}>
          {error ?? withoutScheme(hosted)}
        </Text>
      ) : (
        <Field
          {...VERBATIM}
          label={t("serverUrl")}
          hideLabel={hosted !== null}
          inputMode="url"
          autoComplete="url"
          placeholder="wiki.example.com"
          hint={t("serverHint")}
          error={error && choice.customUrl.trim() === "" ? t("serverRule") : error}
          value={choice.customUrl}
          onChangeText={(customUrl) => chooseServer({ kind: "custom", customUrl })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: space.sm } });
