import asyncio

import pytest

from ajour.core.auth_sessions import SESSION_LIFETIME, encode_token
from ajour.db.users import AuthSession, SignInCode, User
from ajour.domain import sign_in as limits
from ajour.domain.errors import UnavailableError
from ajour.jobs.cleanup import delete_expired_rows
from tests.support.responses import get_status_and_code
from tests.support.sign_in import request_code, sign_in

PHONE = "+79123456789"
PHONE_SPELLINGS = ["+7 912 345 67 89", "79123456789", "9123456789", "8 (912) 345-67-89"]
WRONG_CODE = "wrong"


async def post_code_request(api, identifier=PHONE, **values):
    return await api().post("/auth/code", json={"identifier": identifier, **values})


async def verify_code(api, code):
    return await api().post("/auth/verify", json={"identifier": PHONE, "code": code})


async def test_code_opens_a_session_of_a_new_account(api, gateway):
    client = await sign_in(api(), gateway, PHONE)
    assert (await client.get("/me")).json()["phone"] == PHONE


async def test_spellings_of_a_phone_number_reach_one_account(api, gateway, clock, database):
    for spelling in PHONE_SPELLINGS:
        await sign_in(api(), gateway, spelling)
        clock.advance_time(minutes=1)
    assert [user.phone for user in await database.list_rows(User)] == [PHONE]


@pytest.mark.parametrize("spelling", PHONE_SPELLINGS)
async def test_spellings_of_a_phone_number_share_the_resend_interval(api, clock, spelling):
    await post_code_request(api)
    clock.advance_time(seconds=18)
    response = await post_code_request(api, spelling)
    assert (response.status_code, response.headers["Retry-After"]) == (429, "42")


async def test_email_address_ignores_case_and_surrounding_spaces(api, gateway, factory):
    user = await factory.create_user(email="anna@example.com")
    client = await sign_in(api(), gateway, "  Anna@Example.COM ")
    assert (await client.get("/me")).json()["id"] == str(user.id)


@pytest.mark.parametrize("identifier", ["12345", "anna", "anna@", "a@example.com\r\nBcc: b@example.com"])
async def test_malformed_identifier_is_refused(api, identifier):
    assert get_status_and_code(await post_code_request(api, identifier)) == (422, "identifier_invalid")


async def test_code_response_does_not_reveal_an_account(api, factory, clock):
    response_without_account = await post_code_request(api)
    await factory.create_user(phone=PHONE)
    clock.advance_time(minutes=1)
    assert (await post_code_request(api)).json() == response_without_account.json()


@pytest.mark.parametrize(("language", "expected"), [("ru", "Ажур: ваш код"), ("en", "Ajour: your code")])
async def test_code_is_sent_in_the_requested_language(api, gateway, language, expected):
    await post_code_request(api, language=language)
    assert gateway.texts[PHONE][0].startswith(expected)


async def test_code_is_stored_hashed(api, gateway, database):
    code = await request_code(api(), gateway, PHONE)
    [stored_code] = await database.list_rows(SignInCode)
    assert code not in vars(stored_code).values()


async def test_wrong_code_is_unauthorized(api):
    await post_code_request(api)
    assert get_status_and_code(await verify_code(api, WRONG_CODE)) == (401, "code_wrong")


async def test_code_works_once_under_concurrent_requests(api, gateway):
    code = await request_code(api(), gateway, PHONE)
    responses = await asyncio.gather(*(verify_code(api, code) for _ in range(3)))
    assert sorted(response.status_code for response in responses) == [200, 401, 401]


async def test_code_expires_after_ten_minutes(api, gateway, clock):
    code = await request_code(api(), gateway, PHONE)
    clock.advance_time(minutes=10)
    assert get_status_and_code(await verify_code(api, code)) == (401, "code_expired")


async def test_five_wrong_attempts_invalidate_the_code(api, gateway):
    code = await request_code(api(), gateway, PHONE)
    await asyncio.gather(*(verify_code(api, WRONG_CODE) for _ in range(5)))
    response = await verify_code(api, code)
    assert (response.status_code, response.headers["Retry-After"]) == (429, "60")


async def test_identifier_has_an_hourly_limit(api, clock):
    for _ in range(limits.MAX_CODES_PER_IDENTIFIER):
        await post_code_request(api)
        clock.advance_time(minutes=1)
    response = await post_code_request(api)
    assert (response.status_code, response.headers["Retry-After"]) == (429, "3000")


async def test_client_address_has_an_hourly_limit(api, monkeypatch):
    monkeypatch.setattr(limits, "MAX_CODES_PER_ADDRESS", 2)
    responses = [await post_code_request(api, f"user{index}@example.com") for index in range(3)]
    assert [response.status_code for response in responses] == [200, 200, 429]


async def test_undelivered_code_can_be_requested_again_at_once(api, gateway, monkeypatch):
    async def fail_delivery(_phone, _text):
        raise UnavailableError("delivery_failed", "gateway is down")

    with monkeypatch.context() as patch:
        patch.setattr(gateway, "send_sms", fail_delivery)
        assert get_status_and_code(await post_code_request(api)) == (503, "delivery_failed")
    assert (await post_code_request(api)).status_code == 200


async def test_unconfigured_channel_is_named(api, services, monkeypatch):
    monkeypatch.setitem(vars(services), "sms_gateway", None)
    assert get_status_and_code(await post_code_request(api)) == (422, "sms_unavailable")


async def test_token_signed_with_another_key_is_refused(api, owner):
    token = encode_token(owner.id, "another-secret-key-0123456789-0123456789")
    response = await api().get("/me", headers={"Authorization": f"Bearer {token}"})
    assert get_status_and_code(response) == (401, "session_invalid")


async def test_session_expires(api, owner, clock):
    clock.now += SESSION_LIFETIME
    assert get_status_and_code(await api(owner).get("/me")) == (401, "session_invalid")


async def test_sign_out_revokes_the_session(api, owner):
    await api(owner).post("/auth/sign-out")
    assert (await api(owner).get("/me")).status_code == 401


async def test_sign_out_deletes_the_push_token(api, database, owner):
    await api(owner).patch("/me", json={"pushToken": "device-1"})
    await api(owner).post("/auth/sign-out")
    assert await database.list_rows(AuthSession, AuthSession.push_token == "device-1") == []


async def test_cleanup_deletes_only_expired_sessions(api, gateway, factory, clock, services, database):
    await sign_in(api(), gateway, PHONE)
    clock.now += SESSION_LIFETIME
    user = await factory.create_user()
    await delete_expired_rows(services)
    assert [row.user_id for row in await database.list_rows(AuthSession)] == [user.id]
