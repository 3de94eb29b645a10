from hypothesis import given, settings
from hypothesis import strategies as st

from sheaf.content.index_entry import build_index_entry
from sheaf.content.passages import SourceText
from sheaf.content.query_parser import parse_query
from sheaf.services.search.plan import list_requirements

WORDS = """
    the of it being payment terms running policies deliveries terminated organization happiness
    responsibility confidentiality generously agreed studies applying invoices 2024 0017 café
    employees managers submitted usefulness relational insurance automatically activities 合同 购
""".split()  # noqa: SIM905


def satisfies_query(text, query):
    postings = build_index_entry("", [SourceText("text", text)]).postings
    return all(
        any(
            branch.terms.first <= term <= branch.terms.last
            and posting.neighbors & branch.neighbors == branch.neighbors
            for branch in requirement.branches
            for term, posting in postings.items()
        )
        for requirement in list_requirements(parse_query(query))
        if not requirement.is_optional
    )


@settings(max_examples=300, deadline=None)
@given(st.lists(st.sampled_from(WORDS), min_size=1, max_size=6), st.data())
def test_phrase_is_never_ruled_out_while_it_is_typed(words, data):
    phrase = " ".join(words[data.draw(st.integers(0, len(words) - 1)) :])
    typed = phrase[: data.draw(st.integers(1, len(phrase)))]
    assert satisfies_query(" ".join(words), f'"{typed}')


def test_word_matches_at_every_keystroke_from_the_third():
    missed_prefixes = [
        word[:length]
        for word in WORDS
        for length in range(3, len(word) + 1)
        if not satisfies_query(word, word[:length])
    ]
    assert missed_prefixes == []
