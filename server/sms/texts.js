// Only letters of the GSM alphabet, so that each text is a single SMS.

export const codeText = (code, language) =>
  !language || /^it\b/i.test(language)
    ? `Mountain Rescue: il tuo codice è ${code}. Vale 5 minuti. Non darlo a nessuno.`
    : `Mountain Rescue: your code is ${code}. It is valid for 5 minutes. Do not share it.`;

/** Holds no personal data: on-call phones are outside the service's care. */
export const pageText = (count) =>
  `Mountain Rescue: allarmi in attesa di un operatore: ${count}. Apri subito la console. ` +
  `Alarms waiting for an operator: ${count}. Open the console now.`;
