import asyncio
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from sheaf.adapters.mailer import MailDeliveryError
from sheaf.clock import get_current_time
from sheaf.models.accounts import SignInCode
from sheaf.models.jobs import Job

EMAIL = "user@example.com"


@pytest.fixture
def request_code(client, runtime):
    async def post_code_request(email=EMAIL):
        (await client.post("/auth/code", json={"email": email})).raise_for_status()
        return runtime.mailer.emails[-1].subject[:6]

    return post_code_request


@pytest.fixture
def verify_code(client):
    return lambda code, email=EMAIL: client.post(
        "/auth/verify", json={"email": email, "code": code}
    )


def travel_forward(**duration):
    return time_machine.travel(get_current_time() + timedelta(**duration))


async def get_account(client, verify_response):
    headers = {"Authorization": f"Bearer {verify_response.json()['token']}"}
    return (await client.get("/me", headers=headers)).json()


async def test_emailed_code_signs_in(client, request_code, verify_code):
    account = await get_account(client, await verify_code(await request_code()))
    assert account["email"] == EMAIL


async def test_email_is_trimmed_and_compared_without_case(client, request_code, verify_code):
    first = await get_account(client, await verify_code(await request_code("User@Example.com ")))
    second = await get_account(client, await verify_code(await request_code(), " USER@example.com"))
    assert first["userId"] == second["userId"]


async def test_code_works_once(request_code, verify_code):
    code = await request_code()
    responses = await asyncio.gather(*(verify_code(code) for _ in range(5)))
    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401, 401]


async def test_only_newest_code_works(request_code, verify_code, monkeypatch):
    numbers = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda limit: next(numbers))
    codes = [await request_code(), await request_code()]
    assert [(await verify_code(code)).status_code for code in codes] == [401, 200]


async def test_code_expires_after_10_minutes(request_code, verify_code):
    code = await request_code()
    with travel_forward(minutes=10, seconds=1):
        assert (await verify_code(code)).status_code == 401


@pytest.mark.parametrize(("wrong_try_count", "expected_status"), [(4, 200), (5, 401)])
async def test_five_wrong_tries_void_code(
    request_code, verify_code, wrong_try_count, expected_status
):
    code = await request_code()
    for _ in range(wrong_try_count):
        await verify_code("wrong")
    assert (await verify_code(code)).status_code == expected_status


async def test_simultaneous_requests_get_10_codes_an_hour(client, runtime):
    await asyncio.gather(*(client.post("/auth/code", json={"email": EMAIL}) for _ in range(15)))
    assert len(runtime.mailer.emails) == 10


async def test_simultaneous_wrong_tries_stop_at_20_a_day(verify_code):
    responses = await asyncio.gather(*(verify_code("wrong") for _ in range(25)))
    assert [response.status_code for response in responses].count(401) == 20


async def test_code_limit_resets_after_an_hour(client, request_code):
    for _ in range(10):
        await request_code()
    with travel_forward(hours=1, seconds=1):
        assert (await client.post("/auth/code", json={"email": EMAIL})).status_code == 204


async def test_address_limit_sets_retry_after(client, runtime, request_code, monkeypatch):
    monkeypatch.setattr(runtime.settings, "sign_in_requests_per_ip_per_hour", 1)
    await request_code()
    response = await client.post("/auth/code", json={"email": "other@example.com"})
    assert response.status_code == 429
    assert 0 < int(response.headers["Retry-After"]) <= 3600


async def test_response_does_not_reveal_whether_account_exists(client, owner):
    known = await client.post("/auth/code", json={"email": owner.email})
    unknown = await client.post("/auth/code", json={"email": EMAIL})
    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


async def test_mail_outage_is_reported(client, runtime, monkeypatch):
    async def refuse_email(email):
        raise MailDeliveryError

    monkeypatch.setattr(runtime.mailer, "send_email", refuse_email)
    response = await client.post("/auth/code", json={"email": EMAIL})
    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")


async def test_sign_out_takes_effect_on_next_request(owner):
    await owner.post("/auth/sign-out")
    assert (await owner.get("/me")).status_code == 401


async def test_session_expires_after_30_idle_days(owner):
    with travel_forward(days=30, minutes=1):
        assert (await owner.get("/me")).status_code == 401


async def test_session_in_use_expires_after_180_days(owner):
    statuses = []
    for day in range(26, 183, 26):
        with travel_forward(days=day):
            statuses.append((await owner.get("/me")).status_code)
    assert statuses == [200] * 6 + [401]


async def test_altered_token_is_refused(owner):
    owner.token = owner.token.rpartition(".")[0] + ".c2lnbmF0dXJl"
    assert (await owner.get("/me")).status_code == 401


async def test_several_memberships_need_company_header(owner):
    await owner.create_company("Second Company", "Maya Chen")
    owner.company_id = ""
    assert (await owner.get("/members")).json()["code"] == "company_required"


async def test_code_is_not_stored_as_text(runtime, request_code):
    code = await request_code()
    async with runtime.sessions() as session:
        row = (await session.execute(select(SignInCode.__table__))).one()
    assert not {code, code.encode(), int(code)} & set(row)


async def test_code_is_not_mailed_through_a_job(runtime, request_code):
    await request_code()
    async with runtime.sessions() as session:
        assert await session.scalar(select(Job.id)) is None
