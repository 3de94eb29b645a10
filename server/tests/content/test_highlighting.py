from hypothesis import example, given
from hypothesis import strategies as st

from sheaf.content.highlighting import Highlighter, build_snippet
from sheaf.content.query_parser import parse_query
from sheaf.content.word_forms import STEMMED_SUFFIXES

ROOTS = st.text("abdeilnorsty", min_size=1, max_size=6)


@given(st.builds(str.__add__, ROOTS, st.sampled_from(("", "s", "y", *STEMMED_SUFFIXES))))
@example("dying")
@example("skies")
def test_word_is_highlighted_whatever_its_stem(word):
    ranges = Highlighter(parse_query(f"{word} ")).find_ranges(f"0 {word.upper()} 0")
    assert [(match.start, match.end) for match in ranges] == [(2, 2 + len(word))]


def test_snippet_is_one_line_with_single_spaces():
    [segment] = build_snippet("Net\n30  days,\tdue \n now", [])
    assert segment.text == "Net 30 days, due now"
