import pytest
from hypothesis import given
from hypothesis import strategies as st

from sheaf.content.index_entry import build_index_entry
from sheaf.content.passages import MAX_PASSAGE_LENGTH, SourceText
from sheaf.content.tokenizer import tokenize_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Q3_report.final.pdf", ["q3", "report", "final", "pdf"]),
        ("Straße ØRESUND Œuvre İstanbul", ["strasse", "oresund", "oeuvre", "istanbul"]),
        ("cafe\u0301 ＡＢＣ１", ["cafe", "abc1"]),
        ("con\u00adtract dis\ufffecovery one\u200btwo", ["contract", "discovery", "one", "two"]),
        ("ｶﾞｲﾄﾞ", ["ガ", "イ", "ド"]),
        ("كِتَاب", ["كتاب"]),
        ("हिन्दी", ["हिन्दी"]),
        ("x" * 100, ["x" * 64]),
    ],
)
def test_words_are_split_and_normalized(text, expected):
    assert [token.word for token in tokenize_text(text)] == expected


def test_unspaced_script_becomes_bigrams_and_its_last_character():
    assert [token.term for token in tokenize_text("采购合同2024")] == [
        "采购",
        "购合",
        "合同",
        "同",
        "2024",
    ]


def test_bigram_continues_over_a_line_break():
    assert tokenize_text("合\n同")[0].term == "合同"


def test_offsets_refer_to_the_original_text():
    text = "👍 The ﬁnal cafe\u0301"
    assert [text[token.start : token.end] for token in tokenize_text(text)] == [
        "The",
        "ﬁnal",
        "cafe\u0301",
    ]


@given(st.text(st.characters(max_codepoint=127)))
def test_ascii_text_gives_the_same_tokens_as_inside_other_text(text):
    assert tokenize_text(text) == tokenize_text(f"{text} é")[:-1]


@given(st.text("abAB1 .\n"))
def test_prefixes_keep_every_word_that_starts_with_one(text):
    prefixes = ("ab", "1")
    expected_tokens = [token for token in tokenize_text(text) if token.word.startswith(prefixes)]
    assert tokenize_text(text, prefixes) == expected_tokens


@given(st.lists(st.sampled_from(["word ", "end. ", "合同", "x" * 700, "\n"]), max_size=300))
def test_passages_hold_every_word_once(pieces):
    text = "".join(pieces)
    passages = build_index_entry("", [SourceText("text", text)]).passages
    words = "".join(passage.words for passage in passages).removesuffix("|").split()
    assert words == [token.word for token in tokenize_text(text)]
    assert all(len(passage.text) <= MAX_PASSAGE_LENGTH for passage in passages)
