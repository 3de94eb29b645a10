import sys

from sheaf.observability import format_exception


def test_logged_exception_omits_its_message():
    document_text = "zanzibar"
    try:
        int(document_text)
    except ValueError:
        formatted = format_exception(sys.exc_info())
    assert "ValueError" in formatted
    assert document_text not in formatted
