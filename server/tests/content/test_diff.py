from unittest.mock import patch

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from sheaf.content.diff import FormatChange, count_changed_words, diff_lines, matching
from sheaf.content.diff.words import split_tokens
from sheaf.content.html_lines import parse_lines, split_lines

FRAGMENTS = [
    "pay",
    "the",
    "30",
    "1,250.50",
    "é",
    "合同",
    "👍",
    "👩‍👩‍👧",
    " ",
    " ",
    " ",
    ".",
    "\n",
    "\u00a0",
]
texts = st.lists(st.sampled_from(FRAGMENTS), max_size=40).map("".join) | st.text(max_size=30)


def diff_texts(old_text, new_text):
    return diff_lines(split_lines(old_text), split_lines(new_text))


def diff_html(old_html, new_html):
    return diff_lines(parse_lines(old_html), parse_lines(new_html))


def list_changes(diff):
    segments = (segment for block in diff.blocks for segment in block.segments)
    return [tuple(segment) for segment in segments if segment.operation != "equal"]


def rebuild_text(diff, omitted_operation):
    parts = []
    for block in diff.blocks:
        segments = [*block.segments, (block.line_break, "\n")]
        parts += [text for operation, text in segments if operation != omitted_operation]
    return "".join(parts)


def normalize_lines(text):
    return "".join(f"{line.text}\n" for line in split_lines(text))


@given(old_text=texts, new_text=texts)
@settings(derandomize=True, max_examples=500, deadline=None)
def test_segments_rebuild_both_texts(old_text, new_text):
    diff = diff_texts(old_text, new_text)

    assert rebuild_text(diff, "insert") == normalize_lines(old_text)
    assert rebuild_text(diff, "delete") == normalize_lines(new_text)


@given(text=st.text())
@settings(derandomize=True, deadline=None)
def test_tokens_rebuild_the_text(text):
    assert "".join(split_tokens(text)) == text


def test_chinese_is_compared_by_character():
    diff = diff_texts("付款期限三十天", "付款期限六十天")

    assert list_changes(diff) == [("delete", "三"), ("insert", "六")]


@pytest.mark.parametrize(
    ("old", "new"), [("👍", "👎"), ("👍🏽", "👍🏿"), ("👩‍👩‍👧", "👩‍👩‍👦"), ("🇩🇪", "🇩🇰")]
)
def test_emoji_are_replaced_whole(old, new):
    assert list_changes(diff_texts(f"ok {old}", f"ok {new}")) == [("delete", old), ("insert", new)]


def test_number_is_replaced_whole():
    diff = diff_texts("Total 1,250.50 due", "Total 1,250.75 due")

    assert list_changes(diff) == [("delete", "1,250.50"), ("insert", "1,250.75")]


def test_added_punctuation_leaves_its_word_unchanged():
    diff = diff_texts("Ship the order today", "Ship the order. Today")

    assert diff.blocks[0].segments[0] == ("equal", "Ship the order")


@pytest.mark.parametrize("words_per_line", [50, 20_000])
def test_200_separate_replacements_give_200_changes(words_per_line):
    old_words = [f"word{index % 700}" for index in range(20_000)]
    new_words = ["other" if index % 100 == 7 else word for index, word in enumerate(old_words)]
    old_text, new_text = (
        "\n".join(
            " ".join(words[start : start + words_per_line])
            for start in range(0, len(words), words_per_line)
        )
        for words in (old_words, new_words)
    )

    changes = list_changes(diff_texts(old_text, new_text))

    assert [operation for operation, _ in changes] == ["delete", "insert"] * 200


def test_deleted_paragraph_stays_apart_from_its_edited_neighbor():
    diff = diff_texts(
        "The supplier pays for transport.\nThe buyer orders goods monthly.",
        "The buyer orders items monthly.",
    )

    assert list_changes(diff) == [
        ("delete", "The supplier pays for transport."),
        ("delete", "goods"),
        ("insert", "items"),
    ]


def test_inserted_paragraph_does_not_shift_a_long_run_of_edited_paragraphs():
    old_lines = [f"a{index} b{index} c{index} old" for index in range(100)]
    new_lines = [line.replace("old", "new") for line in old_lines]
    new_lines.insert(30, "An added paragraph")

    counts = count_changed_words("\n".join(old_lines), "\n".join(new_lines))

    assert counts == (103, 100)


def test_splitting_a_paragraph_changes_no_word():
    diff = diff_texts("Pay in 30 days. Interest is due.", "Pay in 30 days.\nInterest is due.")

    assert (diff.added_word_count, diff.removed_word_count) == (0, 0)
    assert [block.line_break for block in diff.blocks] == ["insert", "equal"]


def test_texts_beyond_the_work_limit_are_replaced_whole(monkeypatch):
    monkeypatch.setattr("sheaf.content.diff.matching.MAX_INDEL_PAIR_COUNT", 1)
    monkeypatch.setattr("sheaf.content.diff.matching.MAX_LEVENSHTEIN_CELL_COUNT", 4)

    diff = diff_texts("a b c d", "a x y z")

    assert list_changes(diff) == [("delete", "a b c d"), ("insert", "a x y z")]


def test_long_paragraph_is_compared_by_word_beyond_the_work_limit(monkeypatch):
    monkeypatch.setattr("sheaf.content.diff.matching.MAX_LEVENSHTEIN_CELL_COUNT", 1)
    old_words = [f"word{index}" for index in range(20_000)]
    new_words = ["other" if index % 10 == 7 else word for index, word in enumerate(old_words)]

    assert count_changed_words(" ".join(old_words), " ".join(new_words)) == (2000, 2000)


@pytest.mark.parametrize("vocabulary_size", [700, 20_000])
def test_passage_moved_within_a_long_paragraph_is_the_only_change(vocabulary_size):
    passage = " ".join(f"moved{index}" for index in range(200))
    rest = " ".join(f"word{index % vocabulary_size}" for index in range(20_000))

    assert count_changed_words(f"{passage} {rest}", f"{rest} {passage}") == (200, 200)


@given(old_text=texts, inserted_text=texts, index=st.integers(0, 40))
@settings(derandomize=True, max_examples=300, deadline=None)
def test_segments_between_anchors_rebuild_both_texts(old_text, inserted_text, index):
    new_text = old_text[index:] + inserted_text + old_text[:index]

    with patch.multiple(matching, MAX_INDEL_PAIR_COUNT=9, MIN_SAMPLE_INTERVAL=1):
        diff = diff_texts(old_text, new_text)

    assert rebuild_text(diff, "insert") == normalize_lines(old_text)
    assert rebuild_text(diff, "delete") == normalize_lines(new_text)


def test_word_counts_ignore_punctuation():
    assert count_changed_words("Due in 30 days.", "Due in 45 working days, net.") == (3, 1)


def test_blocks_keep_their_kind():
    diff = diff_html("<h2>Terms</h2><ul><li>Old</li></ul>", "<h2>Terms</h2>")

    assert [block.style.kind for block in diff.blocks] == ["heading", "bullet_item"]


def test_formatting_alone_is_reported():
    diff = diff_html("<p>Pay within 30 days</p>", "<p>Pay within <strong>30 days</strong></p>")

    assert diff.blocks[0].format_changes == (FormatChange("bold", "30 days", None, ""),)


def test_link_target_is_reported_beside_a_text_change():
    diff = diff_html(
        '<p>Pay <a href="https://example.com/a">here</a></p>',
        '<p>Please pay <a href="https://example.com/b">here</a></p>',
    )

    assert diff.blocks[0].format_changes == (
        FormatChange("link", "here", "https://example.com/a", "https://example.com/b"),
    )


def test_paragraph_turned_into_heading_is_reported():
    (block,) = diff_html("<p>Terms</p>", "<h2>Terms</h2>").blocks

    assert (block.old_style.kind, block.style.kind) == ("paragraph", "heading")


def test_ticked_task_is_reported():
    task = '<ul data-type="taskList"><li data-type="taskItem" data-checked="{}">Sign</li></ul>'

    (block,) = diff_html(task.format("false"), task.format("true")).blocks

    assert (block.old_style.is_checked, block.style.is_checked) == (False, True)


def test_renumbered_items_are_unchanged():
    diff = diff_html("<ol><li>Sign</li></ol>", "<ol><li>Read</li><li>Sign</li></ol>")

    assert [block.old_style for block in diff.blocks] == [None, None]
