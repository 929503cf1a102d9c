import {countCharacters} from '../text';

/** Returns `text` itself if it fits, and otherwise its start with an ellipsis. */
export function shortenText(text: string, maxLength: number): string {
  if (text.length <= maxLength || countCharacters(text) <= maxLength) {
    return text;
  }
  return `${Array.from(text)
    .slice(0, maxLength - 1)
    .join('')
    .trimEnd()}…`;
}
