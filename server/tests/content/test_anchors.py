from sheaf.content.anchors import Anchor, capture_anchor, is_anchor_present

TEXT = "Invoices are payable within 30 days of delivery.\nRefunds follow within 30 days of notice."


def test_capture_reads_context_of_selected_occurrence():
    anchor = capture_anchor(TEXT, Anchor("30 days", prefix="follow within "))
    assert (anchor.suffix, anchor.is_repeated) == (" of notice.", True)


def test_capture_keeps_selection_that_text_lacks():
    assert capture_anchor(TEXT, Anchor("45 days")) == Anchor("45 days")


def test_repeated_quote_survives_edit_on_one_side():
    anchor = capture_anchor(TEXT, Anchor("30 days", prefix="follow within "))
    assert is_anchor_present(TEXT.replace("Refunds follow", "We refund"), anchor)


def test_repeated_quote_is_not_matched_by_similar_neighbors():
    anchor = capture_anchor(TEXT, Anchor("30 days", prefix="follow within "))
    assert not is_anchor_present(TEXT.replace("follow within 30", "follow within 60"), anchor)


def test_unique_quote_is_not_matched_in_another_sentence():
    anchor = capture_anchor("Pay in 30 days at most.", Anchor("30 days"))
    assert not is_anchor_present("Pay in 45 days at most. Notice takes 30 days.", anchor)


def test_quote_survives_move_of_its_paragraph():
    anchor = capture_anchor(TEXT, Anchor("payable within"))
    assert is_anchor_present("\n".join(reversed(TEXT.splitlines())), anchor)


def test_quote_without_spaces_survives_edit_on_one_side():
    anchor = capture_anchor("付款期限三十天内完成", Anchor("三十天"))
    assert is_anchor_present("新的付款期限三十天之后", anchor)
