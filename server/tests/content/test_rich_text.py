import pytest

from sheaf.content.rich_text import extract_plain_text, sanitize_html


@pytest.mark.parametrize(
    "html",
    [
        "<p>Text<script>alert(1)</script></p>",
        '<p onclick="alert(1)" style="position:fixed" class="x" id="y">Text</p>',
        '<p>Text<img src="https://example.com/pixel.png" onerror="alert(1)"></p>',
        '<p>Text<iframe src="https://example.com">fallback</iframe></p>',
        "<style>p { color: red }</style><p>Text<svg><script>alert(1)</script></svg></p>",
        '<form action="https://example.com"><p>Text<input name="code"></p></form>',
    ],
)
def test_active_content_is_removed(html):
    assert sanitize_html(html) == "<p>Text</p>"


@pytest.mark.parametrize(
    "href", ["javascript:alert(1)", " JaVa\tScRiPt:alert(1)", "data:text/html,x", "/relative"]
)
def test_link_loses_a_disallowed_target(href):
    assert "href" not in sanitize_html(f'<a href="{href}">Link</a>')


@pytest.mark.parametrize(
    "html",
    [
        "<h1>A</h1><h2>B</h2><p><strong>C</strong><em>D</em><u>E</u><s>F</s><br><code>G</code></p>",
        '<ol start="3" type="a"><li><p>A</p><ul><li><p>B</p></li></ul></li></ol>',
        '<ul data-type="taskList"><li data-type="taskItem" data-checked="true"><p>A</p></li></ul>',
        "<blockquote><p>A</p></blockquote><hr><pre><code>B\nC</code></pre>",
        '<table><tbody><tr><th colspan="2" rowspan="1"><p>A</p></th></tr></tbody></table>',
    ],
)
def test_editor_markup_is_kept(html):
    assert sanitize_html(html) == html


def test_plain_text_has_one_line_per_block():
    html = "<h1>A</h1><p></p><ul><li><p>B</p></li></ul><table><tr><td>C</td><td>D</td></tr></table>"

    assert extract_plain_text(html) == "A\nB\nC\nD"


def test_inline_marks_do_not_split_a_word():
    assert extract_plain_text("<p>in<strong>dem</strong>nity</p>") == "indemnity"


def test_plain_text_decodes_entities_and_collapses_whitespace():
    assert extract_plain_text("<p>\n  R&amp;D  <em> &lt;team&gt;</em> </p>") == "R&D <team>"


def test_code_block_keeps_its_lines():
    assert extract_plain_text("<pre><code>first\nsecond</code></pre>") == "first\nsecond"
