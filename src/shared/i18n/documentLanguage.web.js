/** Screen readers choose their pronunciation from the `lang` attribute. */
export function setDocumentLanguage(language) {
  document.documentElement.lang = language;
}
