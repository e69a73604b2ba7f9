/** Returns the first word of fullName that is not an abbreviation such as "M." or "Capt.", or '' for a blank name. */
export function getGreetingName(fullName) {
  const words = fullName.trim().split(/\s+/);
  return (words.find((word) => !word.endsWith('.')) ?? words[0]).replace(/,$/, '');
}
