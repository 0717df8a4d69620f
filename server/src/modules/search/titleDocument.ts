import { findMainItem, isStopWord, listWordLexemes, parseTerms, type Term } from './terms.js';
import { splitWords } from './words.js';

interface TitleDocument {
  /** A `tsvector` literal. Weight A marks the subject: the terms that say what is sold. */
  lexemes: string;
  wordCount: number;
  stems: string[];
}

const MAX_HEAD_TERM_COUNT = 10;
/** Words after which a title lists what the product fits or comes with. */
const HEAD_END = /^(?:مع|for|with|compatible|متوافقه?|مناسبه?|يناسب|مزوده?|لجهاز|لاجهزه|لل.+)$/;

const IMPLIED_PHONE_ENTRY = "'=phone':1A";

function getHead(terms: Term[]): Term[] {
  const endIndex = terms.findIndex(
    ({ word, hasPreposition }, index) =>
      index === MAX_HEAD_TERM_COUNT || (index > 0 && (hasPreposition || HEAD_END.test(word))),
  );
  return endIndex === -1 ? terms : terms.slice(0, endIndex);
}

/** An accessory's title also names what it fits, and a product's its parts. Neither is sold. */
function listSubjectTerms(head: Term[], soldItem: Term | undefined): Term[] {
  const soldKind = soldItem?.concept?.kind;
  if (soldKind === 'accessory') return head.filter((term) => term === soldItem);
  return head.filter((term) => {
    const kind = term.concept?.kind ?? 'modifier';
    // In هاتف آيفون, the second device only narrows the first.
    const narrowsDevice = kind === 'device' && soldKind === 'device';
    return term === soldItem || kind === 'modifier' || narrowsDevice;
  });
}

/** Most phone titles have no word for "phone", only a model and its SIM count. */
function impliesPhone(head: Term[], soldItem: Term | undefined): boolean {
  if (soldItem) return soldItem.concept?.lexeme === '=iphone';
  return head.some(({ concept }) => concept?.lexeme === '=dual sim');
}

export function buildTitleDocument(title: string): TitleDocument {
  const words = splitWords(title);
  const terms = parseTerms(words);
  const head = getHead(terms);
  const soldItem = findMainItem(head);
  const subjectTerms = listSubjectTerms(head, soldItem);

  const contentTerms = terms.filter((term) => !isStopWord(term));
  const entries = contentTerms.flatMap((term, index) => {
    const position = `${index + 1}${subjectTerms.includes(term) ? 'A' : ''}`;
    const lexemes = term.concept ? [...term.stems, term.concept.lexeme] : term.stems;
    return lexemes.map((lexeme) => `'${lexeme}':${position}`);
  });
  const stopWordEntries = terms
    .filter(isStopWord)
    .flatMap(listWordLexemes)
    .map((lexeme) => `'${lexeme}'`);
  const impliedEntries = impliesPhone(head, soldItem) ? [IMPLIED_PHONE_ENTRY] : [];

  return {
    lexemes: [...entries, ...stopWordEntries, ...impliedEntries].join(' '),
    wordCount: words.length,
    stems: contentTerms.flatMap(({ stems }) => stems),
  };
}
