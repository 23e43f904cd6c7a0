import { LIMITS } from "@aiwiki/protocol/limits";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Field } from "@/components/ui/field";
import { useOnline } from "@/data/online";

type Props = ComponentProps<typeof Field> & { value: string };

export function SearchField(props: Props): ReactNode {
  const { t } = useTranslation("search");
  const { max } = LIMITS.queryCharacters;
  return (
    <Field
      hideLabel
      role="searchbox"
      placeholder={props.label}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      clearButtonMode="while-editing"
      readOnly={!useOnline()}
      error={Array.from(props.value.trim()).length > max ? t("tooLong", { max }) : null}
      {...props}
    />
  );
}
