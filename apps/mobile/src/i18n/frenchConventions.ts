interface Texts {
  [key: string]: string | Texts;
}

/** Makes the spaces around French punctuation unbreakable, and adds the plural form that French uses for millions. */
export function applyFrenchConventions(texts: Texts): Texts {
  const result: Texts = {};
  for (const [key, value] of Object.entries(texts)) {
    if (typeof value !== 'string') {
      result[key] = applyFrenchConventions(value);
      continue;
    }
    const text = value.replace(/ ([:;?!%»])/g, '\u00a0$1').replace(/« /g, '«\u00a0');
    result[key] = text;
    result[key.replace(/_other$/, '_many')] = text;
  }
  return result;
}
