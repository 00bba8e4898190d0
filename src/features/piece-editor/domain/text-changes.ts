export type TextChange =
  | { type: 'append'; character: string }
  | { type: 'deleteLast' }
  | { type: 'replace'; text: string };

/** Longer than any valid value. */
const MAX_TYPED_LENGTH = 11;

/** Returns the character whose insertion turns `text` into `changedText`, if there is one. */
function findInsertedCharacter(text: string, changedText: string): string | undefined {
  return changedText
    .split('')
    .find((_, index) => changedText.slice(0, index) + changedText.slice(index + 1) === text);
}

/**
 * Classifies a change made by a hardware keyboard or a paste. The input displays punctuation that
 * was not typed, so a key at the end of the display has to be applied to the typed text instead.
 */
export function classifyTextChange(
  displayedText: string,
  changedText: string,
  isFirstChange: boolean,
): TextChange {
  const character = findInsertedCharacter(displayedText, changedText);
  // The first key replaces the text wherever a tap left the caret.
  if (character !== undefined && (isFirstChange || changedText.startsWith(displayedText))) {
    return { type: 'append', character };
  }
  if (changedText === displayedText.slice(0, -1)) {
    return { type: 'deleteLast' };
  }
  return { type: 'replace', text: changedText };
}

/** The first character typed after a field gains focus replaces its text. */
export function applyTextChange(text: string, change: TextChange, isFirstChange: boolean): string {
  switch (change.type) {
    case 'append':
      if (isFirstChange) {
        return change.character;
      }
      return text.length < MAX_TYPED_LENGTH ? text + change.character : text;
    case 'deleteLast':
      return text.slice(0, -1);
    case 'replace':
      return change.text;
  }
}
