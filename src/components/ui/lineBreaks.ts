const ZERO_WIDTH_SPACE = '\u200b';
/** A longer address may be wider than its line. */
const MAX_UNBROKEN_LENGTH = 20;

function addBreaksToWord(word: string): string {
  const atIndex = word.indexOf('@');
  if (atIndex <= 0 || word.length <= MAX_UNBROKEN_LENGTH) {
    return word;
  }
  // A line that ended with a dot would read as the end of a sentence.
  const localPart = word
    .slice(0, atIndex)
    .replace(/[._]/g, `${ZERO_WIDTH_SPACE}$&`);
  return `${localPart}${ZERO_WIDTH_SPACE}${word.slice(atIndex)}`;
}

/** Lets the long email addresses in `text` wrap between their parts instead of mid-word. */
export function addEmailBreaks(text: string): string {
  return text.includes('@') ? text.replace(/\S+/g, addBreaksToWord) : text;
}
