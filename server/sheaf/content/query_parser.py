"""Parses a search query. Every string is a valid query."""

from dataclasses import dataclass, field

import regex

from sheaf.content.tokenizer import Token, is_unspaced, tokenize_text
from sheaf.content.word_forms import MIN_PREFIX_LENGTH, STOP_WORDS, list_completion_stems

MAX_QUERY_LENGTH = 500
# After other words, so that "payment te" already finds "payment terms" in a text.
MIN_LATER_PREFIX_LENGTH = 2

# Phone keyboards type typographic quotation marks. A phrase that is not closed yet runs to the end.
QUOTES = '"“”„«»＂「」'
CLAUSE_PATTERN = regex.compile(
    rf"(?P<minus>(?<!\S)-)?"
    rf"(?:[{QUOTES}](?P<quoted>[^{QUOTES}]*)[{QUOTES}]?|(?P<bare>[^\s{QUOTES}]+))"
)
IDENTIFIER_PATTERN = regex.compile(r"[\d_@]")


@dataclass(frozen=True)
class QueryWord:
    """A word outside any phrase. `start` and `end` are its offsets in the query."""

    word: str
    term: str
    start: int
    end: int
    is_prefix: bool = False
    # A prefix that is too short for this matches in titles only.
    is_text_prefix: bool = False
    # A stop word beside other words adds to a title's score, but no match requires it.
    is_optional: bool = False
    # The terms that typo correction matches beside `term`.
    corrected_terms: tuple[str, ...] = ()

    @property
    def completion_stems(self) -> set[str]:
        return list_completion_stems(self.word) if self.is_text_prefix else set()


@dataclass(frozen=True)
class Phrase:
    """Words that must be adjacent. With `is_prefix`, the last word can be incomplete."""

    tokens: tuple[Token, ...]
    is_prefix: bool = False

    @property
    def words(self) -> list[str]:
        return [token.word for token in self.tokens]


@dataclass
class ParsedQuery:
    words: list[QueryWord] = field(default_factory=list)
    phrases: list[Phrase] = field(default_factory=list)
    excluded_terms: list[str] = field(default_factory=list)
    excluded_phrases: list[Phrase] = field(default_factory=list)

    @property
    def has_search_terms(self) -> bool:
        return bool(self.words or self.phrases)

    @property
    def is_empty(self) -> bool:
        return not (self.has_search_terms or self.excluded_terms or self.excluded_phrases)


def parse_query(query: str) -> ParsedQuery:
    parsed = ParsedQuery()
    word_tokens: list[Token] = []
    for clause in CLAUSE_PATTERN.finditer(query):
        group_name = "bare" if clause["bare"] else "quoted"
        offset = clause.start(group_name)
        tokens = [
            token._replace(start=token.start + offset, end=token.end + offset)
            for token in tokenize_text(clause[group_name])
        ]
        if not tokens:
            continue
        if clause["minus"]:
            _add_exclusion(parsed, tokens, is_quoted=group_name == "quoted")
        elif group_name == "quoted" or _is_identifier(clause[0], tokens):
            parsed.phrases.append(Phrase(tuple(tokens), is_prefix=tokens[-1].end == len(query)))
        else:
            word_tokens.extend(_drop_run_ends(tokens))
    parsed.words = _build_words(word_tokens, len(query), has_phrases=bool(parsed.phrases))
    return parsed


def _add_exclusion(parsed: ParsedQuery, tokens: list[Token], *, is_quoted: bool) -> None:
    if is_quoted or len(tokens) > 1 or is_unspaced(tokens[0].word):
        parsed.excluded_phrases.append(Phrase(tuple(tokens)))
    else:
        parsed.excluded_terms.append(tokens[0].term)


def _is_identifier(text: str, tokens: list[Token]) -> bool:
    """Tells whether `text` is like INV-2024-0017, q3_report or an email address."""
    if len(tokens) < 2 or any(is_unspaced(token.word) for token in tokens):
        return False
    return IDENTIFIER_PATTERN.search(text) is not None


def _drop_run_ends(tokens: list[Token]) -> list[Token]:
    """Drops the last character of each unspaced run, which the preceding bigram covers."""
    return [
        token
        for previous, token in zip([None, *tokens], tokens, strict=False)
        if not (previous and is_bigram(previous) and not is_bigram(token))
    ]


def is_bigram(token: Token | QueryWord) -> bool:
    return token.term != token.word and is_unspaced(token.word)


def _build_words(tokens: list[Token], query_length: int, *, has_phrases: bool) -> list[QueryWord]:
    has_content = has_phrases or any(token.word not in STOP_WORDS for token in tokens)
    min_prefix_length = MIN_PREFIX_LENGTH if len(tokens) == 1 else MIN_LATER_PREFIX_LENGTH
    words_by_term = {}
    for token in tokens:
        # A single unspaced character is indexed as the start of a bigram.
        is_character = is_unspaced(token.word) and not is_bigram(token)
        is_prefix = is_character or (token.end == query_length and not is_bigram(token))
        words_by_term[token.term] = QueryWord(
            *token,
            is_prefix=is_prefix,
            is_text_prefix=is_character or (is_prefix and len(token.word) >= min_prefix_length),
            is_optional=has_content and token.word in STOP_WORDS,
        )
    return list(words_by_term.values())
