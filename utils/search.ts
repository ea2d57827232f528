// Punctuation splits words, but for what holds a size or section together: 1-1/4, 250.66.
const spaced = (text: string) =>
  ` ${text
    .toLowerCase()
    .replace(/×/g, 'x')
    .replace(/(\d) ?x ?(?=\d)/g, '$1x')
    .replace(/[\s,;:()#'’"]+|-(?=[a-z])/g, ' ')}`;

/** Every word of the query must start a word of the text, so "14-50" finds "14-50R". */
export function matcher(query: string) {
  const words = spaced(query).split(' ').filter(Boolean);
  return (text: string) => {
    if (words.length === 0) return true;
    const haystack = spaced(text);
    // "rods" should find what "rod" finds.
    return words.every((word) => haystack.includes(` ${word.replace(/(\w{3})s$/, '$1')}`));
  };
}
