/** Removes what pasting brings along unseen: control and zero-width characters, and odd spaces. */
export const visibleText = (typed: string) =>
  typed
    .replace(/[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g, '')
    .replace(/[^ -~\u00A1-\uFFFF]+/g, ' ')
    .trim();

/** As `visibleText`, and without the quotes or brackets that a chat or a script put around it. */
export const unquoted = (typed: string) =>
  visibleText(typed).replace(/^[\s"'`‘’“”<]+|[\s"'`‘’“”>,;]+$/g, '');
