export type TextChange =
  | { type: 'append'; character: string }
  | { type: 'deleteLast' }
  | { type: 'replace'; text: string };

/** Longer than any valid value. */
const MAX_TYPED_LENGTH = 11;

/** Returns the text whose insertion turns `text` into `changedText`, or an empty string. */
function findInsertedText(text: string, changedText: string): string {
  const insertedLength = Math.max(0, changedText.length - text.length);
  for (let index = text.length; index >= 0; index -= 1) {
    if (changedText.slice(0, index) + changedText.slice(index + insertedLength) === text) {
      return changedText.slice(index, index + insertedLength);
    }
  }
  return '';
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
  const insertedText = findInsertedText(displayedText, changedText);
  // The first key or paste replaces the text wherever a tap left the caret.
  if (isFirstChange && insertedText !== '') {
    return { type: 'replace', text: insertedText };
  }
  if (insertedText.length === 1 && changedText.startsWith(displayedText)) {
    return { type: 'append', character: insertedText };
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
