import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/ui';

const FIRST_CHARACTERS = 1200;
const FURTHER_CHARACTERS = 20_000;

/** The start of a text, up to a line's end where one is near. */
function start(text: string, characters: number): string {
  if (text.length <= characters) return text;
  const lineEnd = text.lastIndexOf('\n', characters);
  return text.slice(0, lineEnd > characters - FIRST_CHARACTERS / 2 ? lineEnd : characters);
}

/** Draws the first part of a text of any length, with a way to the rest. */
export function Excerpt({ text, children }: { text: string; children(part: string): ReactNode }) {
  const { t } = useTranslation();
  const [characters, setCharacters] = useState(FIRST_CHARACTERS);
  return (
    <>
      {children(start(text, characters))}
      {text.length > characters && (
        <Button
          variant="plain"
          label={t('records.showMore')}
          onPress={() => setCharacters(characters + FURTHER_CHARACTERS)}
        />
      )}
    </>
  );
}
