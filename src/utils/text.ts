/** At most `maxLength` long, with an ellipsis where it was cut. No character is cut in half. */
export function shorten(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text
    .slice(0, maxLength - 1)
    .replace(/[\ud800-\udbff]$/, '')
    .trimEnd()}…`;
}

export function withoutCaseOrAccents(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

export function searchWordsOf(query: string): string[] {
  return withoutCaseOrAccents(query).split(/\s+/).filter(Boolean);
}

/** A test for text that holds every word of the query, whatever its case and accents. */
export function matcherFor(query: string): (text: string) => boolean {
  const words = searchWordsOf(query);
  return (text) => {
    const searched = withoutCaseOrAccents(text);
    return words.every((word) => searched.includes(word));
  };
}

/** The parts that are there, with a dot between them. */
export function dotted(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** `name`, or `name (2)` and so on while that is taken, cut to leave room for the number. */
export function freeName(
  name: string,
  maxLength: number,
  isTaken: (name: string) => boolean,
  suffix = '',
): string {
  for (let count = 1; ; count++) {
    const ending = count === 1 ? suffix : `${suffix} (${count})`;
    const candidate = shorten(name, maxLength - ending.length) + ending;
    if (!isTaken(candidate)) return candidate;
  }
}
