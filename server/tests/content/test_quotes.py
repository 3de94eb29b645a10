from hypothesis import given, settings
from hypothesis import strategies as st

from sheaf.content.quotes import find_quote, replace_quote
from sheaf.content.rich_text import extract_plain_text

words = st.sampled_from(["pay", "30", "days", "R&D", "net"])


def test_replacement_takes_the_formatting_of_the_replaced_word():
    html = "<p>Due <strong>45</strong> days <em>after</em> delivery</p>"

    assert replace_quote(html, "45 days after", "40 days after") == html.replace("45", "40")


def test_context_selects_among_repeated_quotes():
    html = "<p>Deliver in 30 days.</p><p>Pay in 30 days.</p>"

    result = replace_quote(html, "30 days", "45 days", prefix="days.\nPay in ", suffix=".")

    assert result == "<p>Deliver in 30 days.</p><p>Pay in 45 days.</p>"


def test_changed_quote_is_not_replaced():
    assert replace_quote("<p>Pay in 60 days</p>", "45 days", "40 days") is None


def test_quote_does_not_match_the_end_of_a_longer_number():
    assert find_quote("Pay in 145 days", "45 days", prefix="Pay in ") is None


def test_selection_inside_a_word_is_found():
    assert find_quote("Rahmenvertrag", "vertrag", prefix="Rahmen") == (6, 13)


def test_quote_in_unspaced_script_is_found():
    assert find_quote("付款期限三十天", "三十") == (4, 6)


def test_replacement_is_text_and_not_markup():
    result = replace_quote("<p>Old</p>", "Old", "<script>x</script>")

    assert result == "<p>&lt;script&gt;x&lt;/script&gt;</p>"


def test_quote_across_paragraphs_keeps_both():
    html = "<h2>Pay terms</h2><p>Net 30 days</p>"

    result = replace_quote(html, "terms\nNet 30", "rules\nNet 45")

    assert result == "<h2>Pay rules</h2><p>Net 45 days</p>"


def test_empty_replacement_deletes_the_quote():
    assert replace_quote("<p>Pay now.</p>", "now", "") == "<p>Pay .</p>"


@given(
    quote=st.lists(st.tuples(words, st.sampled_from([" ", " <b></b>", "</p><p>"])), min_size=1),
    replacement=st.lists(words, min_size=1),
)
@settings(derandomize=True, deadline=None)
def test_result_reads_as_the_replacement(quote, replacement):
    quoted_html = "".join(word.replace("&", "&amp;") + separator for word, separator in quote)
    quoted_text = " ".join(word for word, _ in quote)

    result = replace_quote(f"<p>Start {quoted_html}end</p>", quoted_text, " ".join(replacement))

    assert extract_plain_text(result).split() == ["Start", *replacement, "end"]
