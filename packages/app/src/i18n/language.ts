import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import i18next, { changeLanguage, use as addPlugin } from "i18next";
import { initReactI18next } from "react-i18next";
import { AppState } from "react-native";
import { z } from "zod";
import { create } from "zustand";
import { setWindowLanguage } from "@/device/window";
import { type Language, LANGUAGES } from "./define-strings";

const STORAGE_KEY = "language";

const choiceSchema = z.enum(["system", ...LANGUAGES]).catch("system");
export type LanguageChoice = z.infer<typeof choiceSchema>;

export const useLanguage = create<{ choice: LanguageChoice }>(() => ({ choice: "system" }));

/** The first of the device's languages that we have, in any of its regions. */
function systemLanguage(): Language {
  const known = getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language.split("-")[0] === languageCode),
  );
  return known[0] ?? "en";
}

function applyChoice(): void {
  const { choice } = useLanguage.getState();
  const language = choice === "system" ? systemLanguage() : choice;
  setWindowLanguage(language);
  if (language !== i18next.language) void changeLanguage(language);
}

export async function chooseLanguage(choice: LanguageChoice): Promise<void> {
  useLanguage.setState({ choice });
  applyChoice();
  await AsyncStorage.setItem(STORAGE_KEY, choice);
}

export async function restoreLanguage(): Promise<void> {
  useLanguage.setState({ choice: choiceSchema.parse(await AsyncStorage.getItem(STORAGE_KEY)) });
  applyChoice();
}

/** Takes every feature's strings, by namespace. It must run before anything is drawn. */
export function startTranslating(namespaces: Record<string, Record<Language, object>>): void {
  void addPlugin(initReactI18next).init({
    resources: Object.fromEntries(
      LANGUAGES.map((language) => [
        language,
        Object.fromEntries(Object.entries(namespaces).map(([name, all]) => [name, all[language]])),
      ]),
    ),
    lng: systemLanguage(),
    fallbackLng: "en",
    defaultNS: "common",
    initAsync: false,
    // React escapes what it draws.
    interpolation: { escapeValue: false },
  });

  // Android keeps the app running while its language is changed in the system's settings.
  AppState.addEventListener("change", applyChoice);
}
