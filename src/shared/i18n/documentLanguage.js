/** Only the web has a document; see documentLanguage.web.js. */
export function setDocumentLanguage() {}
