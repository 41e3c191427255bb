function splitWords(name: string): string[] {
  return name
    .normalize()
    .split(/[\s._@-]+/)
    .filter(Boolean);
}

/** Returns the first letters of the first two words of a name or an e-mail address. */
export function getInitials(name: string): string {
  return splitWords(name.replace(/@.*/, ''))
    .slice(0, 2)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** Keeps a short acronym such as "EDF" whole; otherwise returns the initials. */
export function getMonogram(name: string): string {
  const [firstWord = ''] = splitWords(name);
  return /^[A-Z]{2,4}$/.test(firstWord) ? firstWord : getInitials(name);
}
