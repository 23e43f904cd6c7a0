import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { space } from "@/styles/theme";
import { Box } from "./bare";
import { Button } from "./button";
import { showFailure } from "./toast-store";

export interface Paging {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  isError: boolean;
  fetchNextPage: () => Promise<{ error: unknown }>;
}

/** Loads the next batch of a list, while there is one. */
export function MoreButton({ paging }: { paging: Paging }): ReactNode {
  const { t } = useTranslation();
  async function load(): Promise<void> {
    const { error } = await paging.fetchNextPage();
    if (error) showFailure(error, () => void load());
  }
  return (
    paging.hasNextPage && (
      <Box style={styles.centre}>
        <Button
          kind="ghost"
          label={t("showMore")}
          pending={paging.isFetchingNextPage}
          onPress={() => void load()}
        />
      </Box>
    )
  );
}

const styles = StyleSheet.create({ centre: { alignItems: "center", marginTop: space.lg } });
