from itertools import pairwise

import pytest
from hypothesis import given
from hypothesis import strategies as st

from sheaf.content.highlighting import Highlighter, build_snippet, split_segments
from sheaf.content.query_parser import parse_query
from sheaf.content.tokenizer import tokenize_text

FRAGMENTS = [
    '"',
    "“",
    "-",
    " ",
    "_",
    "%",
    "@",
    "\\",
    "the",
    "plan",
    "2024",
    "合同",
    "购",
    "é",
    "\u0301",
]
texts = st.lists(st.sampled_from(FRAGMENTS) | st.characters(), max_size=30).map("".join)


def test_only_the_word_being_typed_is_a_prefix():
    assert [word.is_prefix for word in parse_query("payment ter").words] == [False, True]


def test_trailing_space_completes_the_last_word():
    assert not parse_query("payment ").words[0].is_prefix


def test_stop_word_is_optional_beside_other_words():
    assert [word.is_optional for word in parse_query("the plan").words] == [True, False]


@pytest.mark.parametrize("query", ['"inv 2024"', "“inv 2024”", '"inv 2024', "INV-2024", "inv_2024"])
def test_quotes_and_identifiers_are_phrases(query):
    assert [phrase.words for phrase in parse_query(query).phrases] == [["inv", "2024"]]


def test_hyphen_inside_a_word_excludes_nothing():
    assert [word.word for word in parse_query("quark-gluon").words] == ["quark", "gluon"]


@given(texts)
def test_every_parsed_word_is_safe_in_a_like_pattern(query):
    parsed = parse_query(query)
    phrase_words = [
        word for phrase in parsed.phrases + parsed.excluded_phrases for word in phrase.words
    ]
    for word in [*phrase_words, *(word.term for word in parsed.words), *parsed.excluded_terms]:
        assert word
        assert not set(word) & set("%_\\ |\x00")


@given(texts)
def test_word_offsets_point_at_the_word_in_the_query(query):
    for word in parse_query(query).words:
        assert tokenize_text(query[word.start : word.end])[0].word == word.word


@given(texts, texts)
def test_highlight_segments_join_to_the_text(text, query):
    ranges = Highlighter(parse_query(query)).find_ranges(text, is_title=True)
    assert all(first.end < second.start for first, second in pairwise(ranges))
    assert "".join(segment.text for segment in split_segments(text, ranges)) == text


@given(texts)
def test_text_searched_for_itself_has_a_highlight_in_its_snippet(text):
    parsed = parse_query(text)
    snippet = build_snippet(text, Highlighter(parsed).find_ranges(text))
    assert any(segment.is_match for segment in snippet) == parsed.has_search_terms
