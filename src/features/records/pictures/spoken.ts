/** Joins the parts of a screen reader's label with pauses, leaving out the empty ones. */
export const spoken = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(', ');
