import pytest

from sheaf.content.device_labels import get_device_label


@pytest.mark.parametrize(
    ("user_agent", "expected_label"),
    [
        ("(iPhone; CPU iPhone OS 18_0 like Mac OS X) Safari/604.1", "Safari on iPhone"),
        ("(iPhone; CPU iPhone OS 18_0 like Mac OS X) CriOS/130 Safari/604.1", "Chrome on iPhone"),
        ("(Windows NT 10.0) Chrome/130.0 Safari/537.36 Edg/130.0", "Edge on Windows"),
        ("(Linux; Android 15) Chrome/130.0 Mobile Safari/537.36", "Chrome on Android"),
        ("(Macintosh; Intel Mac OS X 14.7) Gecko/20100101 Firefox/132.0", "Firefox on Mac"),
        ("(iPad; CPU OS 18_0 like Mac OS X) Mobile/15E148", "A browser on iPad"),
        ("<script>", "Unknown device"),
    ],
)
def test_label_names_browser_and_platform(user_agent, expected_label):
    assert get_device_label(user_agent) == expected_label
