import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useOnline } from "@/data/online";
import { Banner } from "./banner";

export function OfflineBanner(): ReactNode {
  return useOnline() ? null : <Notice />;
}

function Notice(): ReactNode {
  const { t } = useTranslation();
  return <Banner edgeToEdge icon={CloudOff} title={t("offline")} detail={t("offlineDetail")} />;
}
