import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import en from "./locales/en";
import it from "./locales/it";

const resources = { en, it };

const i18n = createInstance();
i18n.use(initReactI18next).init({
  resources,
  lng:
    getLocales()
      .map(({ languageCode }) => languageCode)
      .find((code) => code in resources) ?? "en",
  fallbackLng: "en",
  defaultNS: "common",
  fallbackNS: "common",
  // React draws every string as text, so nothing needs escaping here.
  interpolation: { escapeValue: false },
});

export default i18n;

/** The language of the phone itself, which an operator may need to speak. */
export const deviceLanguage = () => getLocales()[0].languageCode;
