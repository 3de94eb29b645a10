import pytest

# Validation precedes the access check, so no item needs to exist.
ID = "00000000-0000-4000-8000-000000000000"
COMMENTS_PATH = f"/documents/{ID}/comments"
APPROVALS_PATH = f"/documents/{ID}/approvals"
STEP = {"title": "Count the stock"}
SHARE = {"documentId": ID, "recipientLabel": "Ana", "expiresAt": "2100-01-01T00:00:00Z"}


@pytest.mark.parametrize(
    ("path", "body", "expected_message"),
    [
        ("/auth/code", {"email": "maya@"}, "The email address isn’t valid."),
        ("/folders", {"parentId": ID, "name": " "}, "The name can’t be empty."),
        ("/folders", {"parentId": ID, "name": "\x1f"}, "The name can’t be empty."),
        (
            "/folders",
            {"parentId": ID, "name": "a" * 81},
            "The name can have at most 80 characters.",
        ),
        (COMMENTS_PATH, {"body": ""}, "The comment can’t be empty."),
        (COMMENTS_PATH, {"body": "a" * 2001}, "The comment can have at most 2,000 characters."),
        (
            COMMENTS_PATH,
            {"body": "a\x00"},
            "The comment can’t contain hidden control characters. Try typing it again.",
        ),
        (
            COMMENTS_PATH,
            {"body": "Why?", "anchorText": "a" * 2001},
            "The selected passage can have at most 2,000 characters.",
        ),
        (
            COMMENTS_PATH,
            {"body": "Why?", "anchorText": "30", "suggestedText": "30"},
            "The suggestion is the same as the selected passage.",
        ),
        (APPROVALS_PATH, {"approverIds": []}, "Add at least one approver."),
        (APPROVALS_PATH, {"approverIds": [ID] * 21}, "You can add at most 20 approvers."),
        (
            f"/approvals/{ID}/decisions",
            {"decision": "changes"},
            "Add a comment that says what should change.",
        ),
        ("/shares", SHARE | {"maxOpeners": 0}, "The number of devices must be at least 1."),
        ("/shares", SHARE | {"maxOpeners": 501}, "The number of devices must be at most 500."),
        (
            "/shares",
            SHARE | {"maxOpeners": 1, "watermark": "a" * 41},
            "The watermark can have at most 40 characters.",
        ),
        (
            "/shares",
            SHARE | {"maxOpeners": 1, "expiresAt": "9999-01-01T00:00:00Z"},
            "The expiry must be at most 2200-01-01T00:00:00Z.",
        ),
        ("/templates", {"name": "Audit", "steps": [STEP] * 101}, "You can add at most 100 steps."),
        (
            "/templates",
            {"name": "Audit", "steps": [STEP, {"title": "a" * 121}]},
            "Step 2: The title can have at most 120 characters.",
        ),
    ],
)
async def test_error_in_user_input_is_a_sentence(owner, path, body, expected_message):
    response = await owner.post(path, **body)
    assert (response.status_code, response.json()["message"]) == (422, expected_message)


async def test_error_in_query_string_is_a_sentence(owner):
    response = await owner.get("/search", q="a" * 501)
    assert response.json()["message"] == "The search can have at most 500 characters."


async def test_error_of_the_client_names_the_field(owner):
    response = await owner.post("/folders", name="Legal")
    assert response.json()["message"] == "parentId: Field required"
