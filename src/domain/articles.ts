import { stemmer as stemEnglishWord } from '@orama/stemmers/english';
import { stemmer as stemRussianWord } from '@orama/stemmers/russian';
import MiniSearch, { type SearchOptions } from 'minisearch';

import type { ArticleResponse } from '@/generated';

const WORDS_PER_MINUTE = 100;
const TITLE_BOOST = 4;
const MIN_PREFIX_LENGTH = 3;
const MIN_FUZZY_LENGTH = 6;
const WORD = /[a-zа-я0-9]+/g;
// A question is typed with words that its answer need not contain.
const QUESTION_WORDS = new Set(
  (
    'а в где для если за и из к как какая какие какой когда кто ли мне можно на надо нужно о по почему с сколько ' +
    'такое у что я a an are can do does for how i in is much my of on the to what when where which who why'
  ).split(' '),
);

const EXACT_SEARCH: SearchOptions = {
  boost: { title: TITLE_BOOST },
  combineWith: 'AND',
  prefix: (term) => term.length >= MIN_PREFIX_LENGTH,
};
// Covers a typo, and a vowel that the stemmer leaves: "справок" against "справк".
const FUZZY_SEARCH: SearchOptions = { ...EXACT_SEARCH, fuzzy: (term) => term.length >= MIN_FUZZY_LENGTH && 1 };

/** Indexes `articles` and returns a function that finds them by any form of their words, best match first. */
export function buildArticleSearch(articles: ArticleResponse[]): (query: string) => ArticleResponse[] {
  const articlesById = new Map(articles.map((article) => [article.id, article]));
  const index = new MiniSearch<ArticleResponse>({
    fields: ['title', 'bodyMarkdown'],
    tokenize: splitWords,
    processTerm: stemWord,
  });
  index.addAll(articles);
  return (query) => {
    const exactResults = index.search(query, EXACT_SEARCH);
    const results = exactResults.length > 0 ? exactResults : index.search(query, FUZZY_SEARCH);
    return results.flatMap(({ id }) => articlesById.get(id as string) ?? []);
  };
}

export function estimateReadingMinutes(article: ArticleResponse): number {
  return Math.max(1, Math.round(splitWords(article.bodyMarkdown).length / WORDS_PER_MINUTE));
}

export function sortByUpdateTime(articles: ArticleResponse[]): ArticleResponse[] {
  return [...articles].sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
}

function splitWords(text: string): string[] {
  return text.normalize().toLowerCase().replaceAll('ё', 'е').match(WORD) ?? [];
}

function stemWord(word: string): string | null {
  if (QUESTION_WORDS.has(word)) return null;
  return /[а-я]/.test(word) ? stemRussianWord(word) : stemEnglishWord(word);
}
