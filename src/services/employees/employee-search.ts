import Fuse from 'fuse.js';

export interface SearchableEmployee {
  name: string;
  code: string;
  email?: string | null;
}

interface Entry<Item> {
  item: Item;
  code: string;
  /** The normalised name, code and e-mail, each preceded by a space. */
  text: string;
}

/** A term with this many exact matches is taken to have no typo. */
const sufficientMatchCount = 10;
const maxSuggestionCount = 5;
/** Fuse's score is about the share of wrong letters. */
const maxScores = { withExactMatch: 0.2, withoutExactMatch: 0.4 };
const wordPattern = /\p{L}{3,}/gu;

const ranks = { code: 0, wordStart: 1, substring: 2, typo: 3 };

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

function rankEntry(
  { code, text }: Entry<unknown>,
  term: string,
  suggestions: string[],
): number {
  if (code === term) {
    return ranks.code;
  }
  if (text.includes(term)) {
    return text.includes(` ${term}`) ? ranks.wordStart : ranks.substring;
  }
  const index = suggestions.findIndex(word => text.includes(word));
  return index < 0 ? Infinity : ranks.typo + index;
}

/**
 * Searches by name, code and e-mail, in any word order. Fuse reads only the
 * distinct words, to correct a term, because running it over every employee
 * cannot keep up with typing at 10,000 rows.
 */
export class EmployeeSearch<Item extends SearchableEmployee> {
  private readonly entries: Entry<Item>[];
  private wordIndex?: Fuse<string>;

  constructor(items: readonly Item[]) {
    this.entries = items
      .map(item => ({
        item,
        code: item.code.toLowerCase(),
        text: normalizeText(` ${item.name} ${item.code} ${item.email ?? ''}`),
      }))
      .sort((a, b) => Number(a.text > b.text) - Number(a.text < b.text));
  }

  /** The best matches first, then by name. An empty query matches everyone. */
  findMatches(query: string): Item[] {
    const terms = normalizeText(query).match(/[^\s,]+/g) ?? [];
    let matches = this.entries.map(entry => ({ entry, rank: 0 }));
    for (const term of terms) {
      const suggestions = this.suggestWords(term);
      matches = matches
        .map(({ entry, rank }) => ({
          entry,
          rank: rank + rankEntry(entry, term, suggestions),
        }))
        .filter(({ rank }) => rank < Infinity);
    }
    return matches
      .sort((a, b) => a.rank - b.rank)
      .map(({ entry }) => entry.item);
  }

  private suggestWords(term: string): string[] {
    // A code that differs by one digit belongs to someone else.
    if (term.length < 4 || /\d/.test(term)) {
      return [];
    }
    const exactMatches = this.entries.filter(({ text }) => text.includes(term));
    if (exactMatches.length >= sufficientMatchCount) {
      return [];
    }
    this.wordIndex ??= new Fuse(this.listWords(), {
      threshold: maxScores.withoutExactMatch,
      includeScore: true,
      distance: 10,
      ignoreDiacritics: true,
    });
    const maxScore =
      exactMatches.length > 0
        ? maxScores.withExactMatch
        : maxScores.withoutExactMatch;
    return this.wordIndex
      .search(term, { limit: maxSuggestionCount })
      .filter(({ score = 0 }) => score <= maxScore)
      .map(({ item }) => item);
  }

  private listWords(): string[] {
    const text = this.entries.map(entry => entry.text).join('');
    return [...new Set(text.match(wordPattern))];
  }
}
