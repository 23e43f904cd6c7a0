import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { errorText } from "@/data/error-text";
import { failureCode, mayPass } from "@/data/failure";
import { useOnline } from "@/data/online";
import { space } from "@/styles/theme";
import { Box } from "./bare";
import { Button } from "./button";
import { Spinner } from "./spinner";
import { Text } from "./text";
import { showFailure } from "./toast-store";

/** One quiet line and at most one button. */
export function Empty({ text, action }: { text: string; action?: ReactNode }): ReactNode {
  return (
    <Box style={styles.centre}>
      <Text kind="small" tone="quiet" style={styles.line}>
        {text}
      </Text>
      {action}
    </Box>
  );
}

export function Loading(): ReactNode {
  return (
    <Box style={styles.centre}>
      <Spinner />
    </Box>
  );
}

interface Props {
  query: { error: unknown; isFetching: boolean; refetch: () => unknown };
}

/** Stands in for a query that has no data yet: a spinner, or what went wrong and Retry. */
export function QueryState({ query }: Props): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const { error, isFetching, refetch } = query;
  const passing = Boolean(error) && !isFetching && online && mayPass(error);
  useEffect(
    () => (passing ? showFailure(error, () => void refetch()) : undefined),
    [passing, error, refetch],
  );

  if (!error || isFetching) return <Loading />;
  if (!online) return <Empty text={t("notStored")} />;
  const loadAgain = <Button label={t("loadAgain")} onPress={() => void refetch()} />;
  if (passing) return <Empty text={t("loadFailed")} action={loadAgain} />;
  // Unlike a toast, this is still on screen when a wait is over.
  return (
    <Empty text={errorText(error)} action={failureCode(error) === "rate_limited" && loadAgain} />
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.lg,
    padding: space.xl,
  },
  line: { textAlign: "center", maxWidth: 360 },
});
