import { findConcept } from './concepts.js';
import { isStopWord, listWordLexemes, parseTerms, type Term } from './terms.js';
import { splitWords } from './words.js';

export interface TitleDocument {
  /** A `tsvector` literal. Weight A marks the subject: the words that say what is sold. */
  lexemes: string;
  wordCount: number;
  stems: string[];
}

const MAX_HEAD_TERM_COUNT = 8;
/** Words after which a title lists what the product fits or comes with. */
const HEAD_END = /^(?:مع|for|with|compatible|متوافقه?|مناسبه?|يناسب|مزوده?|لجهاز|لاجهزه|لل.+)$/;

const PHONE_LEXEME = '=phone';
/** Many phone titles have one of these and no word for "phone". */
const PHONE_SIGNS = new Set(['=iphone', '=dual sim']);

function endsHead({ word, stems, concept }: Term): boolean {
  const hasPreposition = concept && /^[لبو]/.test(word) && !findConcept(stems);
  return HEAD_END.test(word) || Boolean(hasPreposition);
}

/**
 * Returns the terms that say what a title sells. An accessory's title names the product that it
 * fits, and a product's title names its parts, so only one such term belongs to the subject.
 */
function findSubject(terms: Term[]): Term[] {
  const endIndex = terms.findIndex((term, index) => index > 0 && endsHead(term));
  const head = terms.slice(0, endIndex === -1 ? undefined : endIndex).slice(0, MAX_HEAD_TERM_COUNT);
  const accessory = head.find(({ concept }) => concept?.kind === 'accessory');
  if (accessory) return [accessory];
  const [product, ...otherProducts] = head.filter(({ concept }) => concept?.kind === 'product');
  // In هاتف ايفون, the second product only narrows the first.
  if (product?.concept?.lexeme === PHONE_LEXEME)
    return head.filter((term) => isPhoneSign(term) || !otherProducts.includes(term));
  return head.filter((term) => !otherProducts.includes(term));
}

function isPhoneSign({ concept }: Term): boolean {
  return PHONE_SIGNS.has(concept?.lexeme ?? '');
}

function isPhone(terms: Term[], subject: Term[]): boolean {
  const soldItem = subject.find(({ concept }) => concept && concept.kind !== 'modifier');
  return soldItem
    ? isPhoneSign(soldItem)
    : terms.some(({ concept }) => concept?.lexeme === '=dual sim');
}

export function buildTitleDocument(title: string): TitleDocument {
  const words = splitWords(title);
  const allTerms = parseTerms(words);
  const subject = findSubject(allTerms);
  const terms = allTerms.filter((term) => !isStopWord(term));
  const entries = terms.flatMap((term, index) => {
    const position = `${index + 1}${subject.includes(term) ? 'A' : ''}`;
    const lexemes = term.concept ? [...term.stems, term.concept.lexeme] : term.stems;
    return lexemes.map((lexeme) => `'${lexeme}':${position}`);
  });
  entries.push(
    ...allTerms
      .filter(isStopWord)
      .flatMap(listWordLexemes)
      .map((lexeme) => `'${lexeme}'`),
  );
  if (isPhone(terms, subject)) entries.push(`'${PHONE_LEXEME}':1A`);
  return {
    lexemes: entries.join(' '),
    wordCount: words.length,
    stems: terms.flatMap(({ stems }) => stems),
  };
}
